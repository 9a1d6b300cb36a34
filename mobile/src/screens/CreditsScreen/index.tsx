import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { listPhotoCredits } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { CardSegment, RowCard } from '@/components/Shared/Card';
import { Header } from '@/components/Shared/Header';
import { MenuRow } from '@/components/Shared/MenuRow';
import { ProductImage } from '@/components/Shared/ProductImage';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { Row } from '@/components/Shared/Row';
import { ListBody, Screen } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Skeleton, SkeletonRows } from '@/components/Shared/Skeleton';
import { useShowError } from '@/context/SnackbarContext';

const SOURCES = [
  { key: 'barcodes', icon: 'barcode-outline' },
  { key: 'nutrients', icon: 'nutrition-outline' },
  { key: 'textRecognition', icon: 'scan-outline' },
  { key: 'typeface', icon: 'text-outline' },
] as const;

function SourceSection() {
  const { t } = useTranslation();

  return (
    <>
      <RowCard>
        {SOURCES.map(({ key, icon }) => (
          <MenuRow
            key={key}
            icon={icon}
            title={t(`about.credits.${key}.title`)}
            subtitle={t(`about.credits.${key}.body`)}
          />
        ))}
      </RowCard>
      <SectionHeader title={t('about.credits.photos')} />
    </>
  );
}

export function CreditsScreen() {
  const { t } = useTranslation();
  const showError = useShowError();
  const creditsQuery = useQuery({
    queryKey: ['photoCredits'],
    queryFn: async () => (await listPhotoCredits()).data,
  });
  const credits = creditsQuery.data ?? [];

  return (
    <Screen header={<Header title={t('about.credits.title')} />}>
      <ListBody
        data={credits}
        keyExtractor={(credit) => credit.imageUrl}
        ListHeaderComponent={SourceSection}
        ListEmptyComponent={
          <QueryBoundary
            query={creditsQuery}
            skeleton={
              <Skeleton>
                <SkeletonRows />
              </Skeleton>
            }
          >
            {() => <AppText color="secondary">{t('about.credits.noPhotos')}</AppText>}
          </QueryBoundary>
        }
        renderItem={({ item: credit, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === credits.length - 1}>
            <Row
              hasChevron
              title={credit.subject}
              subtitle={`${credit.author} · ${credit.license}`}
              leading={<ProductImage imageUrl={credit.imageUrl} size={40} />}
              onPress={() => openURL(credit.sourceUrl).catch(showError)}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
