import type { RequestOf } from '@ministry-records/core';
import { useMutation } from '@tanstack/react-query';
import { ME_KEY } from '@/services/cache/cache-keys';
import { useAccount } from './account';
import type { Change } from './changes';

export function useUpdateProfile(): Change<RequestOf<'updateMe'>['body']> {
  const { api, queries } = useAccount();
  return useMutation({
    mutationFn: async (body) => {
      const me = await api.call('updateMe', { body });
      // A read that began before this write would put the old values back.
      await queries.cancelQueries({ queryKey: ME_KEY });
      queries.setQueryData(ME_KEY, me);
    },
  });
}
