import openapi from "../../server/openapi.json";
import { REACTION_EMOJIS } from "./gifts";
import {
  amountSchema,
  codeSchema,
  commentSchema,
  displayNameSchema,
  emailSchema,
  groupNameSchema,
  LIMITS,
  reasonSchema,
} from "./validation";

function resolveSchema(schema) {
  if (schema.$ref) return openapi.components.schemas[schema.$ref.split("/").at(-1)];
  return schema.anyOf ? resolveSchema(schema.anyOf[0]) : schema;
}

function getBodyField(requestLine, fieldName) {
  const [method, path] = requestLine.split(" ");
  const { schema } =
    openapi.paths[path][method.toLowerCase()].requestBody.content["application/json"];
  return resolveSchema(resolveSchema(schema).properties[fieldName]);
}

describe("limits in the OpenAPI file", () => {
  test.each([
    ["PATCH /me", "displayName", displayNameSchema],
    ["POST /groups", "name", groupNameSchema],
    ["POST /gifts", "reason", reasonSchema],
    ["POST /gifts/batch", "reason", reasonSchema],
    ["POST /requests", "reason", reasonSchema],
    ["POST /reports", "comment", commentSchema],
  ])("%s %s has the same length bounds as its yup schema", (requestLine, fieldName, schema) => {
    const { minLength = 0, maxLength } = getBodyField(requestLine, fieldName);
    const isValidLength = (length) => length >= 0 && schema.isValidSync("🎉".repeat(length));

    expect([minLength - 1, minLength, maxLength, maxLength + 1].map(isValidLength)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test.each(["POST /gifts", "POST /gifts/batch", "POST /requests"])(
    "%s amount has the same bounds as amountSchema",
    (requestLine) => {
      const { minimum, maximum } = getBodyField(requestLine, "amount");

      expect(
        [minimum - 1, minimum, maximum, maximum + 1].map((amount) =>
          amountSchema.isValidSync(amount),
        ),
      ).toEqual([false, true, true, false]);
    },
  );

  test("the recipient limit equals maxItems of toUserIds", () => {
    expect(getBodyField("POST /gifts/batch", "toUserIds").maxItems).toBe(LIMITS.recipients.max);
  });

  test("the search limit equals maxLength of searchText", () => {
    const { parameters } = openapi.paths["/groups/{group_id}/feed"].get;
    const { schema } = parameters.find(({ name }) => name === "searchText");

    expect(resolveSchema(schema).maxLength).toBe(LIMITS.searchText.max);
  });

  test("the reaction emojis equal the server's enum", () => {
    expect(getBodyField("POST /gifts/{gift_id}/reactions", "emoji").enum).toEqual(REACTION_EMOJIS);
  });
});

describe("text schemas", () => {
  test("cast trims and normalizes to NFC", () => {
    expect(groupNameSchema.cast("  Cafe\u0301 ")).toBe("Café");
  });

  test.each(["👨‍👩‍👧‍👦", "\u200fשלום", "Line one\r\nLine two"])("reasonSchema accepts %j", (reason) => {
    expect(reasonSchema.isValidSync(reason)).toBe(true);
  });

  test.each(["     ", "\u200b\u200b\u200b", "\u3164\u3164\u3164", "tab\there", "nul\0l"])(
    "reasonSchema rejects %j",
    (reason) => {
      expect(reasonSchema.isValidSync(reason)).toBe(false);
    },
  );

  test("displayNameSchema rejects a line break", () => {
    expect(displayNameSchema.isValidSync("Ann\nReyes")).toBe(false);
  });
});

test.each([
  [" Ann@Example.com ", true],
  ["zoë@exämple.org", true],
  ["ann@example", false],
  ["ann example@example.com", false],
])("emailSchema validates %j as %s", (email, expected) => {
  expect(emailSchema.isValidSync(email)).toBe(expected);
});

test("codeSchema ignores spaces", () => {
  expect(codeSchema.validateSync(" 481 702 ")).toBe("481702");
});
