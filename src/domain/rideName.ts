const NAME_FROM_HOUR: readonly [hour: number, name: string][] = [
  [22, 'Night ride'],
  [17, 'Evening ride'],
  [14, 'Afternoon ride'],
  [12, 'Lunch ride'],
  [4, 'Morning ride'],
];

export function nameRide(startedAt: Date): string {
  return NAME_FROM_HOUR.find(([hour]) => startedAt.getHours() >= hour)?.[1] ?? 'Night ride';
}
