import { colord } from 'colord';
import { buildTheme } from './theme';

describe.each(['#0F766E', '#FFF9C4', '#FFFFFF', '#000000', '#0000FF', '#FF0000'])(
  'a provider colour of %s',
  (color) => {
    it.each([
      ['light', false],
      ['dark', true],
    ])('gives inks that can be read in %s mode', (_mode, isDark) => {
      const { tones, colors } = buildTheme(color, isDark);

      const contrasts = Object.values(tones).flatMap(({ ink, tint }) =>
        [tint, colors.card, colors.page, colors.onAccent].map((ground) =>
          colord(ink).contrast(ground)
        )
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    });
  }
);

it('leaves a colour that is already readable as it is', () => {
  expect(buildTheme('#0F766E', false).tones.accent.ink).toBe('#0f766e');
});
