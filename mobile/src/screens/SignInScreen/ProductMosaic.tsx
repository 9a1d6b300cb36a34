import atta from '@assets/products/atta.webp';
import banana from '@assets/products/banana.webp';
import coconut from '@assets/products/coconut.webp';
import egg from '@assets/products/egg.webp';
import ghee from '@assets/products/ghee.webp';
import greenChilli from '@assets/products/green-chilli.webp';
import noodles from '@assets/products/instant-noodles.webp';
import mango from '@assets/products/mango.webp';
import milk from '@assets/products/milk.webp';
import onion from '@assets/products/onion.webp';
import spinach from '@assets/products/spinach.webp';
import tea from '@assets/products/tea.webp';
import tomato from '@assets/products/tomato.webp';
import toorDal from '@assets/products/toor-dal.webp';
import turmeric from '@assets/products/turmeric-powder.webp';
import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

import { Inline, Stack } from '@/components/Shared/Stack';

import { useStyles } from './styles';

const COLUMNS = [
  { images: [tomato, ghee, greenChilli], marginTop: 60, opacity: 0.35 },
  { images: [toorDal, milk, banana], marginTop: 28, opacity: 1 },
  { images: [mango, atta, spinach], marginTop: 0, opacity: 1 },
  { images: [noodles, onion, turmeric], marginTop: 28, opacity: 1 },
  { images: [coconut, tea, egg], marginTop: 60, opacity: 0.35 },
];
const THREE_ROW_MIN_WINDOW_HEIGHT = 780;

export function ProductMosaic() {
  const styles = useStyles();
  const rowCount = useWindowDimensions().height >= THREE_ROW_MIN_WINDOW_HEIGHT ? 3 : 2;

  return (
    <Inline aria-hidden gap="md" align="flex-start" justify="center" style={styles.mosaic}>
      {COLUMNS.map(({ images, ...columnStyle }, columnIndex) => (
        <Stack key={columnIndex} style={columnStyle}>
          {images.slice(0, rowCount).map((image, rowIndex) => (
            <View key={rowIndex} style={styles.tile}>
              <Image source={image} contentFit="contain" style={styles.tileImage} />
            </View>
          ))}
        </Stack>
      ))}
    </Inline>
  );
}
