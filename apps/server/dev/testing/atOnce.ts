/** Makes the request `count` times without waiting in between. Turns count from 0. */
export function atOnce<Result>(
  count: number,
  request: (turn: number) => Promise<Result>
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_unused, turn) => request(turn)));
}
