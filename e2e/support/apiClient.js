const { randomUUID } = require("node:crypto");

const { expect } = require("@playwright/test");

const { apiUrl } = require("./settings");

/** Calls the real server and its dev control routes, with no browser. */
function createApiClient(request) {
  async function sendRequest(requestLine, { data, headers }) {
    const [method, path] = requestLine.split(" ");
    const response = await request.fetch(apiUrl + path, { method, data, headers });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  }

  const call = (requestLine, data) => sendRequest(requestLine, { data });

  return {
    call,

    /** `requestLine` has the form "POST /gifts". Returns the body of a successful response. */
    callAs: (member, requestLine, data) =>
      sendRequest(requestLine, {
        data,
        headers: { Authorization: `Bearer ${member.token}`, "Idempotency-Key": randomUUID() },
      }),

    /** Creates a group of new users, Ann (admin) and Bo by default. Returns `{group, members}`. */
    createScenario: (scenario) =>
      call("POST /dev/scenarios", {
        groupName: "Harbour Café",
        timeZone: "Europe/London",
        members: [{ displayName: "Ann Reyes" }, { displayName: "Bo Lindqvist" }],
        ...scenario,
      }),

    createEmail: () => `user-${randomUUID().slice(0, 8)}@example.com`,

    async getLatestCode(email) {
      const readMailbox = () => call(`GET /dev/mailbox?email=${encodeURIComponent(email)}`);
      await expect.poll(async () => (await readMailbox()).items).not.toHaveLength(0);
      return (await readMailbox()).items[0].code;
    },
  };
}

module.exports = { createApiClient };
