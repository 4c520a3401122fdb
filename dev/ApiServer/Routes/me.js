import { serializeMe } from "../serializers";

export const routes = {
  "GET /me": ({ viewer }) => serializeMe(viewer),

  "PATCH /me": ({ viewer, body }) => {
    Object.assign(viewer, body, body.displayName && { needsDisplayName: false });
    return serializeMe(viewer);
  },
};
