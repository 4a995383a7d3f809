import { configure, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { gone } from './actions';

// Two of these tests wait until the time is up.
configure({ asyncUtilTimeout: 50 });

const showSent = () => screen.rerender(<Text>Sent</Text>);

describe('gone', () => {
  beforeEach(() => {
    render(<Text>Waiting</Text>);
  });

  it('passes when the step removes the text', async () => {
    expect(await gone('Waiting', { after: showSent })).toBeNull();
  });

  it('fails if the text never appeared', async () => {
    await expect(gone('Wating', { after: showSent })).rejects.toThrow('Unable to find');
  });

  it('fails if the text stays', async () => {
    await expect(gone('Waiting', { after: () => undefined })).rejects.toThrow('still on screen');
  });
});
