import { number, string, ValidationError } from "yup";

import { formatAmount } from "./amounts";
import { countCodePoints, normalizeText } from "./text";

export const LIMITS = {
  displayName: { min: 1, max: 40 },
  groupName: { min: 2, max: 40 },
  reason: { min: 3, max: 280 },
  comment: { max: 500 },
  searchText: { max: 280 },
  amount: { min: 1, max: 100 },
  recipients: { min: 1, max: 20 },
  email: { max: 254 },
  code: { length: 6 },
};

const VISIBLE_CHARACTER = /(?![\u115f\u1160\u2800\u3164\uffa0])[^\p{Z}\p{Cc}\p{Cf}\p{Mn}\p{Me}]/u;
const CONTROL_CHARACTER = /\p{Cc}/u;
const EMAIL_MESSAGE = "Enter an email address like name@example.com.";

function createTextSchema({ min = 0, max }, { isMultiline = false } = {}) {
  const removeLineBreaks = (text) => (isMultiline ? text.replaceAll("\n", "") : text);
  return string()
    .transform(normalizeText)
    .test(
      "visible",
      "Use letters, numbers or emoji.",
      (text) => !text || VISIBLE_CHARACTER.test(text),
    )
    .test(
      "control",
      "Remove tabs and other hidden characters.",
      (text) => !text || !CONTROL_CHARACTER.test(removeLineBreaks(text)),
    )
    .test(
      "minLength",
      `Use at least ${min} characters.`,
      (text) => !text || countCodePoints(text) >= min,
    )
    .test(
      "maxLength",
      `Use ${max} characters or fewer.`,
      (text) => !text || countCodePoints(text) <= max,
    );
}

export const displayNameSchema = createTextSchema(LIMITS.displayName).required("Enter your name.");

export const groupNameSchema = createTextSchema(LIMITS.groupName).required(
  "Enter a name for the group.",
);

export const reasonSchema = createTextSchema(LIMITS.reason, { isMultiline: true }).required(
  "Say what it’s for.",
);

export const commentSchema = createTextSchema(LIMITS.comment, { isMultiline: true });

// yup's email() refuses accented addresses, which the server accepts.
export const optionalEmailSchema = string()
  .trim()
  .max(LIMITS.email.max, EMAIL_MESSAGE)
  .matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, { message: EMAIL_MESSAGE, excludeEmptyString: true });

export const emailSchema = optionalEmailSchema.required("Enter your email address.");

export const codeSchema = string()
  .transform((code) => code.replace(/\s/g, ""))
  .required("Enter the six-digit code.")
  .matches(new RegExp(`^\\d{${LIMITS.code.length}}$`), "Enter the six-digit code.");

const AMOUNT_MESSAGE = `Choose from ${formatAmount(LIMITS.amount.min)} to ${formatAmount(LIMITS.amount.max)}.`;

export const amountSchema = number()
  .typeError(AMOUNT_MESSAGE)
  .required(AMOUNT_MESSAGE)
  .integer(AMOUNT_MESSAGE)
  .min(LIMITS.amount.min, AMOUNT_MESSAGE)
  .max(LIMITS.amount.max, AMOUNT_MESSAGE);

/** The first error message for `value`, or undefined when it is valid. */
export function getValidationError(schema, value) {
  try {
    schema.validateSync(value);
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.message;
  }
}
