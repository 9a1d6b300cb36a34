import { buildInviteLink, extractInviteCode } from './inviteCode';

test('case and spaces are ignored', () => {
  expect(extractInviteCode(' k7mp 4xq9')).toBe('K7MP4XQ9');
});

test('a pasted invitation gives the code of its link', () => {
  expect(extractInviteCode(`Join Home on Samaan: ${buildInviteLink('K7MP4XQ9')} today`)).toBe(
    'K7MP4XQ9',
  );
});
