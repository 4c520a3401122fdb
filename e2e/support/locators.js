const getButton = (page, name) => page.getByRole("button", { name, exact: true });

const getField = (page, name) => page.getByRole("textbox", { name });

const getHeading = (page, name) => page.getByRole("heading", { name });

/** Finds text on the current screen: covered screens stay in the document, hidden. */
const getText = (page, text) => page.getByText(text).filter({ visible: true });

module.exports = { getButton, getField, getHeading, getText };
