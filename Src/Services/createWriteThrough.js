/**
 * Returns a `queryFn` that dispatches `getCacheUpdate(arg, data)` before a success resolves, so
 * that no render shows the previous value after the mutation has ended.
 */
export function createWriteThrough(getRequest, getCacheUpdate) {
  return async (arg, { dispatch }, extraOptions, sendRequest) => {
    const result = await sendRequest(getRequest(arg));
    if (!result.error) dispatch(getCacheUpdate(arg, result.data));
    return result;
  };
}
