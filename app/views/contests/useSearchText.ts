import {MAX_CONTEST_NAME_LENGTH} from '@tailspan/core/contests/contest';
import {useEffect, useState} from 'react';

const DEBOUNCE_MS = 250;

/** searchText follows the keyboard; search follows it after a pause, and goes to the server. */
export const useSearchText = () => {
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(
      () => setSearch(searchText.trim().slice(0, MAX_CONTEST_NAME_LENGTH)),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [searchText]);
  return {searchText, setSearchText, search};
};
