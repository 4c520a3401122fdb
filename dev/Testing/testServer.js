import { startApiServer } from "../ApiServer/startApiServer";

/** A new, empty in-memory API server for each test of the importing file. */
export let server;

beforeEach(async () => {
  server = await startApiServer();
});

afterEach(async () => {
  await server.stop();
  if (server.errors.length > 0) throw server.errors[0];
});

/** Seeds Harbour Café with Ann (its admin), Bo and Priya, who each have 20N to give. */
export function seedGroup(groupFields = {}) {
  const ann = server.addUser({ displayName: "Ann Reyes", email: "ann@example.com" });
  const bo = server.addUser({ displayName: "Bo Lindqvist", email: "bo@example.com" });
  const priya = server.addUser({ displayName: "Priya Shah", email: "priya@example.com" });
  const group = server.addGroup({ members: [ann, bo, priya], ...groupFields });
  return { ann, bo, priya, group };
}
