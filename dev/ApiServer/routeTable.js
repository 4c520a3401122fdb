import { readdirSync } from "node:fs";
import path from "node:path";

const ROUTES_DIRECTORY = path.join(__dirname, "Routes");

/**
 * A file in Routes/ exports any of `routes` (need a session), `publicRoutes` and
 * `createInitialState`. A route's key has the form "GET /groups/{groupId}".
 */
export const routeModules = readdirSync(ROUTES_DIRECTORY).map((fileName) =>
  require(path.join(ROUTES_DIRECTORY, fileName)),
);

/** Returns the path parameters if `requestLine` ("GET /groups/1") matches `pattern`, else null. */
export function matchRoute(pattern, requestLine) {
  const expression = pattern.replaceAll(/\{(\w+)\}/g, "(?<$1>[^/]+)");
  const match = requestLine.match(new RegExp(`^${expression}$`));
  return match && { ...match.groups };
}

function listRoutes(handlers = {}, isPublic) {
  return Object.entries(handlers).map(([pattern, handle]) => ({ pattern, handle, isPublic }));
}

const ROUTES = routeModules.flatMap((routeModule) => [
  ...listRoutes(routeModule.routes, false),
  ...listRoutes(routeModule.publicRoutes, true),
]);

export function findRoute(requestLine) {
  const route = ROUTES.find(({ pattern }) => matchRoute(pattern, requestLine));
  if (!route) {
    throw new Error(`No route handler matches "${requestLine}"`);
  }
  return { ...route, params: matchRoute(route.pattern, requestLine) };
}
