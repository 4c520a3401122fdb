"""The member page and the group recap."""
