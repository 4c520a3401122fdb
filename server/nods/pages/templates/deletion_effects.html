<ul>
  <li><strong>Erased:</strong> your email, name, photo, reactions and sign-ins. You leave every group, and your open requests and invites are cancelled.</li>
  <li><strong>Kept:</strong> gifts and their reasons stay in their groups, under “Deleted member”.</li>
  <li>If you’re a group’s only admin, its longest-standing member takes over. A group left empty is deleted.</li>
</ul>
