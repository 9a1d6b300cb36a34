import { t } from 'i18next';
import { z } from 'zod';

import { type Trip, TripCover, type UpdateTripRequest } from '@/api/generated';
import { TRIP_LIMITS } from '@/lib/constants/limits';
import type { Person } from '@/lib/domain/people';
import { createTextSchema } from '@/lib/forms/schemas';

const MAX_PERSON_COUNT = TRIP_LIMITS.participantIds.maxItems;

/** A guest has an id once the server has saved them. */
const guestSchema = z.object({ id: z.string().optional(), name: z.string() });

const fieldsSchema = z.object({
  cover: z.enum(TripCover),
  name: createTextSchema(TRIP_LIMITS.name.maxLength),
  startDate: z.string(),
  endDate: z.string(),
  memberIds: z.array(z.string()),
  guests: z.array(guestSchema),
  newGuestName: z.string(),
});

export type Guest = z.infer<typeof guestSchema>;
export type TripFormValues = z.input<typeof fieldsSchema>;
type GuestValues = Pick<TripFormValues, 'guests' | 'newGuestName'>;

/** Includes the name that is still in the field, so that saving never drops it. */
export function listGuests({ guests, newGuestName }: GuestValues): Guest[] {
  const name = newGuestName.trim();
  return name ? [...guests, { name }] : guests;
}

export function countPeople(values: GuestValues & Pick<TripFormValues, 'memberIds'>): number {
  return values.memberIds.length + listGuests(values).length;
}

export function getGuestNameError({ guests, newGuestName }: GuestValues): string | undefined {
  const lowercaseName = newGuestName.trim().toLowerCase();
  const duplicate = guests.find((guest) => guest.name.toLowerCase() === lowercaseName);
  return duplicate && t('trips.errors.repeatedGuest', { name: duplicate.name });
}

export const tripSchema = fieldsSchema.superRefine((values, context) => {
  const addIssue = (field: keyof TripFormValues, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });
  const personCount = countPeople(values);
  const guestNameError = getGuestNameError(values);

  if (values.endDate < values.startDate) {
    addIssue('endDate', t('trips.errors.endsBeforeStart'));
  }
  if (personCount < 1 || personCount > MAX_PERSON_COUNT) {
    addIssue('memberIds', t('trips.errors.personCount', { maximum: MAX_PERSON_COUNT }));
  }
  if (guestNameError) {
    addIssue('newGuestName', guestNameError);
  }
});

/** Returns the form's values for `trip`, or for a new trip, with `participants` on it. */
export function buildTripValues(
  trip: Trip | undefined,
  participants: Person[],
  today: string,
): TripFormValues {
  return {
    cover: trip?.cover ?? 'hills',
    name: trip?.name ?? '',
    startDate: trip?.startDate ?? today,
    endDate: trip?.endDate ?? today,
    memberIds: participants.filter(({ status }) => status !== 'guest').map(({ id }) => id),
    guests: participants
      .filter(({ status }) => status === 'guest')
      .map(({ id, name }) => ({ id, name })),
    newGuestName: '',
  };
}

/** A guest who was removed and typed again keeps the id that they have in `savedGuests`. */
export function buildTripRequest(values: TripFormValues, savedGuests: Guest[]): UpdateTripRequest {
  const { cover, name, startDate, endDate, memberIds } = values;
  const guests = listGuests(values).map((guest) =>
    guest.id ? guest : (savedGuests.find((savedGuest) => savedGuest.name === guest.name) ?? guest),
  );

  return {
    cover,
    name,
    startDate,
    endDate,
    participantIds: [...memberIds, ...guests.flatMap((guest) => guest.id ?? [])],
    guestNames: guests.filter((guest) => !guest.id).map((guest) => guest.name),
  };
}
