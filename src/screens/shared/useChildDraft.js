import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { validateChild } from '../../domain/childProfile';
import { useNow } from '../../hooks/useNow';
import { selectChildProfile } from '../../store/recordsSlice';

/** Holds the unsaved state of `ChildForm`, starting from the stored profile. */
export function useChildDraft() {
  const profile = useSelector(selectChildProfile);
  const now = useNow();
  const storedChild = { name: profile?.name ?? '', birthday: profile?.birthday ?? null };
  const [child, setChild] = useState(storedChild);
  return {
    child,
    setChild,
    hasChanges: !shallowEqual(child, storedChild),
    validation: validateChild(child, now),
  };
}
