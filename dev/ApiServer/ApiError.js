/** Thrown by a route handler to answer `{detail, code}` with `status`. */
export class ApiError extends Error {
  constructor(status, code, detail) {
    super(detail);
    this.status = status;
    this.code = code;
  }
}
