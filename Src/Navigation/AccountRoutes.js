export const SIGNED_OUT_ROUTES = [];

export const DISPLAY_NAME_ROUTES = [];

export const ACCOUNT_ROUTES = [];
