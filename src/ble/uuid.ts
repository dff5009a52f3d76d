/** Returns the lower-case 128-bit form of a 16-bit or 128-bit UUID. */
export function expandUuid(uuid: string): string {
  return (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid).toLowerCase();
}
