import { screen } from '@testing-library/react-native';

import { renderElement } from '../../jest/render';
import { NoteImage } from './NoteImage';

test('downloads with the bearer header and shows the local file', async () => {
  const { services } = renderElement(
    <NoteImage imageKey="abc" accessibilityLabel="Front" />,
  );

  expect(await screen.findByLabelText('Front')).toHaveProp('source', {
    uri: 'file:///cache/user/images/abc.jpg',
  });
  expect(services.files.download).toHaveBeenCalledWith(
    '/images/abc',
    { Authorization: 'Bearer test-token' },
    expect.any(String),
  );
});
