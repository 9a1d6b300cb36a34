import { type PatchedUpdateUserRequest, updateCurrentUser } from '@/api/generated';
import { useHouseholdMutation } from '@/sync/hooks';

export function useUpdateProfile(): (body: PatchedUpdateUserRequest) => Promise<unknown> {
  const mutation = useHouseholdMutation((body: PatchedUpdateUserRequest) =>
    updateCurrentUser({ body }),
  );
  return mutation.mutateAsync;
}
