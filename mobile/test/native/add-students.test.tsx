import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { session } from '@/stores/session';
import { fill, minister, openApp, tap } from './support/app';

test('the return key adds a name, and a list pasted into Name is previewed and saved', async () => {
  // Both platforms add to one department, where a known name would be asked about.
  const [name, typed, pasted] =
    Platform.OS === 'ios' ? ['열매반', '표지안', '탁서우'] : ['나무반', '함지유', '편도하'];
  const { call, tokens } = await minister();
  const [{ departmentId }] = (await call('getMe')).memberships;
  const { id } = await call('createClass', { body: { departmentId, name } });
  await session.signIn(tokens);
  openApp();
  await screen.findByText('Admin');
  router.push(`/admin/class/${id}/add-students`);

  await fill('Name', typed);
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await screen.findByText(`Added: ${typed}`);
  await fill('Name', `이름\t비고\n${pasted}\t"두\n줄"\n${typed}\t`);
  await tap('Add 1 student');
  await screen.findByText('Saved');
  expect((await call('listStudents', { params: { id }, query: {} })).students).toMatchObject([
    { name: pasted, guardianNote: '두\n줄' },
    { name: typed },
  ]);
});
