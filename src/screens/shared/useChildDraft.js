import { useState } from 'react';
import { useSelector } from 'react-redux';
import { validateChild } from '../../domain/childProfile';
import { useNow } from '../../hooks/useNow';
import { selectChildProfile } from '../../store/recordsSlice';

/** Holds the unsaved state of `ChildForm`, starting from the stored profile. */
export function useChildDraft() {
  const profile = useSelector(selectChildProfile);
  const now = useNow();
  const [child, setChild] = useState({
    name: profile?.name ?? '',
    birthday: profile?.birthday ?? null,
  });
  return { child, setChild, validation: validateChild(child, now) };
}
