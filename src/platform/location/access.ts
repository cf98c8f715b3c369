import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { LocationAccess } from '../../services/ports/location';
import { loadGeoid } from './geoid';

/** Android 13, the first to hide notifications until they are allowed. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export async function checkAccess(): Promise<LocationAccess> {
  const permission = await getForegroundPermissionsAsync();
  // The first check is made behind the splash. On a first start the prompt is better cover still.
  if (permission.status !== 'undetermined') loadGeoid();
  return accessWith(permission);
}

export async function requestAccess(): Promise<LocationAccess> {
  const answer = requestForegroundPermissionsAsync();
  // The system draws its prompt, so the rider can read and answer it while this runs.
  loadGeoid();
  return accessWith(await answer);
}

export function openSettings(access: LocationAccess): Promise<void> {
  // iOS has no public link to its Location Services switch.
  return Platform.OS === 'android' && access === 'switched-off'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

/** Resolves to true only if notifications were not allowed before and now are. */
export async function askToNotify(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL) {
    return false;
  }
  const permission = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;
  if (await PermissionsAndroid.check(permission)) return false;
  return (await PermissionsAndroid.request(permission)) === 'granted';
}

async function accessWith(permission: LocationPermissionResponse): Promise<LocationAccess> {
  if (permission.status === 'undetermined') return 'unasked';
  // This comes first because iOS reports "denied" while Location Services are off.
  if (!(await hasServicesEnabledAsync())) return 'switched-off';
  if (!permission.granted) return 'denied';
  const isPrecise = permission.android?.accuracy === 'fine' || permission.ios?.accuracy === 'full';
  return isPrecise ? 'granted' : 'approximate';
}
