import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/Shared/Avatar';
import { Badge } from '@/components/Shared/Badge';
import { RowCard } from '@/components/Shared/Card';
import { Row } from '@/components/Shared/Row';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { TextLink } from '@/components/Shared/TextLink';
import { formatMonth } from '@/lib/format/date';

import type { HouseholdController } from './useHouseholdController';

export function MemberSections({ controller }: { controller: HouseholdController }) {
  const { t } = useTranslation();
  const { household, members, formerMembers, isOwner, openFinalStatement } = controller;

  return (
    <>
      <SectionHeader title={t('household.members')} detail={members.length} />
      <RowCard>
        {members.map((member) => (
          <Row
            key={member.id}
            title={member.name}
            subtitle={
              member.isCurrentUser
                ? t('common.you')
                : t('household.joined', { month: formatMonth(member.createdAt) })
            }
            leading={<PersonAvatar person={member} size={40} />}
            trailing={
              member.userId === household.ownerId && (
                <Badge tone="accent" label={t('household.owner')} />
              )
            }
            trailingControl={
              isOwner &&
              !member.isCurrentUser && (
                <TextLink
                  label={t('household.remove.link')}
                  accessibilityLabel={t('household.remove.linkLabel', { name: member.name })}
                  onPress={() => openFinalStatement(member)}
                />
              )
            }
          />
        ))}
      </RowCard>
      {formerMembers.length > 0 && (
        <>
          <SectionHeader title={t('household.movedOut')} detail={formerMembers.length} />
          <RowCard>
            {formerMembers.map((person) => (
              <Row
                key={person.id}
                hasChevron
                title={person.name}
                subtitle={t('household.statement.title')}
                leading={<PersonAvatar person={person} size={40} />}
                onPress={() => openFinalStatement(person)}
              />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}
