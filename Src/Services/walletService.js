import { api } from "./api";

export const walletService = api.injectEndpoints({
  endpoints: (build) => ({
    createWalletPass: build.mutation({
      query: (groupId) => ({ url: `/groups/${groupId}/wallet-pass`, method: "POST" }),
    }),
  }),
});

export const { useCreateWalletPassMutation } = walletService;
