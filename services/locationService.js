import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import * as v from 'valibot';

import { matchMunicipality } from '../db/municipalities.js';
import { roundedPosition } from '../domain/position.js';
import { withDeadline } from './deadline.js';
import { isOffline } from './network.js';
import { supabaseClient } from './supabaseClient.js';

const FIX_DEADLINE_MS = 15_000;
const REPLY_DEADLINE_MS = 10_000;
const APPROXIMATE_METRES = 1000;
const STALE_FIX_MS = 120_000;
const FIX_OPTIONS = {
  accuracy: Accuracy.High,
  // Android's dialog would refuse a GPS fix to someone who declines Google's network location.
  mayShowUserSettingsDialog: false,
  // A browser would otherwise hand back its last position, however old.
  maximumAge: 0,
};

const replySchema = v.object({
  municipalities: v.array(v.object({ ineCode: v.string(), name: v.string(), province: v.string() })),
  certain: v.boolean(),
});

const without = (outcome) => ({ outcome, municipalities: [] });

const isApproximate = (permission, { coords, timestamp }) =>
  permission.android?.accuracy === 'coarse' ||
  permission.ios?.accuracy === 'reduced' ||
  (coords.accuracy ?? Infinity) >= APPROXIMATE_METRES ||
  Date.now() - timestamp > STALE_FIX_MS;

/** Null without permission. The permission dialog has no deadline: people take their time to read it. */
async function readFix() {
  const permission = await requestForegroundPermissionsAsync();
  if (permission.status !== PermissionStatus.GRANTED) return null;
  const fix = await withDeadline(FIX_DEADLINE_MS, () => getCurrentPositionAsync(FIX_OPTIONS));
  return { position: roundedPosition(fix.coords), approximate: isApproximate(permission, fix) };
}

async function resolveFix(client, { position, approximate }) {
  const { data, error } = await withDeadline(REPLY_DEADLINE_MS, (signal) =>
    client.functions.invoke('resolve-municipality', { body: position, signal }),
  );
  if (error) throw error;
  const reply = v.parse(replySchema, data);
  const municipalities = (await Promise.all(reply.municipalities.map(matchMunicipality))).filter(Boolean);
  if (municipalities.length === 0) return without('noMatch');
  return { outcome: reply.certain && !approximate ? 'found' : 'choose', municipalities };
}

/**
 * Never throws. The outcome is 'found' (one municipality), 'choose' (one to confirm, or several, nearest first),
 * or, with none, 'noMatch', 'denied', 'unavailable', 'offline' or 'failed'.
 */
export async function locateMunicipality() {
  // Nobody is asked for a position that could not be used.
  const client = supabaseClient();
  if (!client) return without('failed');
  if (await isOffline()) return without('offline');

  let fix;
  try {
    fix = await readFix();
  } catch {
    return without('unavailable');
  }
  if (!fix) return without('denied');
  return resolveFix(client, fix).catch(async () => without((await isOffline()) ? 'offline' : 'failed'));
}
