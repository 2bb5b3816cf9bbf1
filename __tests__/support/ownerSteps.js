// What an owner does with saved vehicles, for screen tests.
import { act, screen, waitFor } from '@testing-library/react-native';

import { loadContent } from '../../db/content';
import { saveMyVehicle } from '../../db/myVehicles';
import { draftFromClues } from '../../domain/savedVehicle';
import { queryClient } from '../../stores/queryClient';
import { QUERY_KEYS } from '../../stores/queryKeys';
import { openTab, tap } from './renderApp';

export const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));

export const expectRow = (nickname, text) =>
  waitFor(() => expect(screen.getByRole('button', { name: nickname })).toHaveTextContent(text));

export async function openFromMore(name) {
  await openTab('More');
  await tap(name);
}

/** Saves a vehicle for each nickname, from its clues, without going through the form. */
export const own = (cluesByNickname) =>
  act(async () => {
    const { vehicles } = await loadContent();
    for (const [nickname, clues] of Object.entries(cluesByNickname)) {
      const saved = { ...draftFromClues(clues, vehicles), id: nickname, nickname };
      await saveMyVehicle(saved, new Date().toISOString());
    }
    await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.myVehicles });
  });
