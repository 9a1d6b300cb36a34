import { hasErrorCode } from './errors';
import { getCurrentHousehold } from './generated';
import { buildAuthorizationHeaders } from './http';

/** Returns the household id of the user of `token`, or null when they have none. */
export async function fetchHouseholdId(token: string): Promise<string | null> {
  try {
    const { data } = await getCurrentHousehold({ headers: buildAuthorizationHeaders(token) });
    return data.id;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}
