import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useUpdateMeMutation } from "../../Services/profileService";
import { selectRefetchCount } from "../../Store/connectionSlice";
import { flushPersistedState } from "../../Store/flushPersistedState";
import { selectCelebratedTier, tierCelebrated } from "../../Store/notificationSlice";
import { useMe } from "../Shared/useMe";

/** A celebration is recorded on the phone first, so it does not repeat when the server is away. */
export function useTierCelebration() {
  const dispatch = useDispatch();
  const me = useMe();
  const celebratedTier = useSelector(selectCelebratedTier);
  const refetchCount = useSelector(selectRefetchCount);
  const [updateMe] = useUpdateMeMutation();

  const isTierNew = me !== undefined && me.tier !== me.celebratedTier;
  const isUnsaved = isTierNew && me.tier === celebratedTier;

  useEffect(() => {
    if (isUnsaved) updateMe({ celebratedTier });
  }, [celebratedTier, isUnsaved, refetchCount, updateMe]);

  return {
    me,
    isDue: isTierNew && !isUnsaved,
    finishCelebration() {
      dispatch(tierCelebrated(me.tier));
      dispatch(flushPersistedState());
    },
  };
}
