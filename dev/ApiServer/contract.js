import { readFileSync } from "node:fs";
import path from "node:path";

import Ajv from "ajv/dist/2020";

const DOCUMENT_PATH = path.join(__dirname, "../../server/openapi.json");
const JSON_SCHEMA_PATH = ["content", "application/json", "schema"];

// Closing each object schema makes a field that the real server lacks a mismatch.
const document = JSON.parse(readFileSync(DOCUMENT_PATH, "utf8"), (key, value) =>
  value?.type === "object" && value.properties ? { additionalProperties: false, ...value } : value,
);

const ajv = new Ajv({ strict: false, validateFormats: false, validateSchema: false, meta: false });
ajv.addSchema(document, "openapi");

const removeParameterNames = (pathTemplate) => pathTemplate.replaceAll(/\{\w+\}/g, "{}");

function findViolation(schemaPath, value) {
  const pointer = schemaPath.map((part) => encodeURIComponent(part.replaceAll("/", "~1")));
  const validate = ajv.getSchema(`openapi#/${pointer.join("/")}`);
  if (!validate || validate(value)) {
    return null;
  }
  const [{ instancePath, message, params }] = validate.errors;
  return `body${instancePath} ${message} ${JSON.stringify(params)}`;
}

/** Returns the checks of the OpenAPI operation for a route pattern. Each throws on a mismatch. */
export function getContract(pattern) {
  const [method, pathTemplate] = pattern.split(" ");
  const documentedPath = Object.keys(document.paths).find(
    (candidate) => removeParameterNames(candidate) === removeParameterNames(pathTemplate),
  );
  const operation = document.paths[documentedPath]?.[method.toLowerCase()];
  if (!operation) {
    throw new Error(`openapi.json has no operation for "${pattern}"`);
  }
  const operationPath = ["paths", documentedPath, method.toLowerCase()];
  const successStatus = Object.keys(operation.responses).find((status) => status.startsWith("2"));

  function throwOnViolation(subject, violation) {
    if (violation) {
      throw new Error(`The ${subject} of "${pattern}" violates openapi.json: ${violation}`);
    }
  }

  return {
    successStatus: Number(successStatus),

    checkRequest({ query, body }) {
      const parameterNames = (operation.parameters ?? []).map(({ name }) => name);
      const unknownName = Object.keys(query).find((name) => !parameterNames.includes(name));
      throwOnViolation("request", unknownName && `unknown query parameter ${unknownName}`);
      if (body !== undefined || operation.requestBody?.required) {
        const schemaPath = [...operationPath, "requestBody", ...JSON_SCHEMA_PATH];
        throwOnViolation("request", findViolation(schemaPath, body));
      }
    },

    checkResponse(body) {
      throwOnViolation("response", successStatus === "204" && body && "status 204 has a body");
      const schemaPath = [...operationPath, "responses", successStatus, ...JSON_SCHEMA_PATH];
      throwOnViolation("response", findViolation(schemaPath, body));
    },
  };
}
