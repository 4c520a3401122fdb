import axios from "axios";
import { reloadAppAsync } from "expo";
import { useEffect, useState } from "react";

import Notice from "../../Src/Components/Notice/Notice";
import { APP_LOCK_KEY } from "../../Src/Store/appLockSlice";
import { SESSION_TOKEN_KEY } from "../../Src/Store/sessionLifecycle";
import ChipRow from "./ChipRow";

const MAX_ACCOUNT_COUNT = 8;

export default function AccountSection({ adapters: { http, secureStorage, storage } }) {
  const [accounts, setAccounts] = useState([]);
  const [error, setError] = useState(null);

  useEffect(() => {
    axios
      .get(`${http.baseUrl}/dev/accounts`)
      .then(({ data }) => setAccounts(data.items.slice(0, MAX_ACCOUNT_COUNT)), setError);
  }, [http]);

  async function switchAccount(email) {
    const { data } = await axios.post(`${http.baseUrl}/dev/sessions`, { email });
    const persistedKeys = (await storage.getAllKeys()).filter((key) => key.startsWith("persist:"));
    await storage.multiRemove(persistedKeys);
    await secureStorage.setItem(SESSION_TOKEN_KEY, data.token);
    await secureStorage.setItem(APP_LOCK_KEY, String(data.user.appLock));
    await reloadAppAsync();
  }

  return (
    <>
      <ChipRow
        title="Sign in as"
        labels={Object.fromEntries(accounts.map(({ email, displayName }) => [email, displayName]))}
        onSelect={(email) => switchAccount(email).catch(setError)}
      />
      {error && <Notice message={`Request to ${http.baseUrl} failed: ${error.message}`} />}
    </>
  );
}
