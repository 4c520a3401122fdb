import { api } from "./api";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

export const walletService = api.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas["WalletLinks"]} */
    createWalletPass: build.mutation({
      query: (groupId) => ({ url: `/groups/${groupId}/wallet-pass`, method: "POST" }),
    }),
  }),
});

export const { useCreateWalletPassMutation } = walletService;
