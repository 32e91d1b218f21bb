import { getCalendars } from 'expo-localization';
import { DateTime, SystemZone, type Zone } from 'luxon';

/**
 * Reads the time zone from the operating system, because Hermes keeps using the zone that it
 * started with. Returns Hermes's own zone only if its Intl implementation rejects the zone name.
 */
export function readDeviceTimeZone(): Zone {
  const [{ timeZone }] = getCalendars();
  const zonedTime = DateTime.local({ zone: timeZone ?? SystemZone.instance });
  return zonedTime.isValid ? zonedTime.zone : SystemZone.instance;
}
