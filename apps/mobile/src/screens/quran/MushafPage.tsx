import { RADIUS, SPACE, wash } from '@lcs/client/tokens';
import { useRef, type ReactNode } from 'react';
import { ScrollView, Text, View, type LayoutChangeEvent } from 'react-native';
import type { Mushaf } from '../../api/worship/mushaf';
import { useReaderSize } from '../../api/worship/reading';
import { ScriptureText } from '../../components/common/ScriptureText';
import { makeStyles } from '../../theme/theme';
import { passagesOn, type Passage } from './mushaf.model';

interface Props {
  mushaf: Mushaf;
  page: number;
  /** `surah:ayah` to scroll to. Unless it opens its surah, it is also marked. */
  sought?: string;
}

export function MushafPage({ mushaf, page, sought }: Props): ReactNode {
  const styles = useStyles();
  const { fontSize } = useReaderSize();
  const scroller = useRef<ScrollView>(null);
  const isSought = (surah: number, ayah: number): boolean => sought === `${surah}:${ayah}`;

  // Text inside text has no position of its own, so the ayah's is judged from the letters before it.
  function scrollToSought(
    { ayahs }: Passage,
    { nativeEvent: { layout } }: LayoutChangeEvent,
  ): void {
    const index = ayahs.findIndex(([surah, ayah]) => isSought(surah, ayah));
    if (index < 0) return;
    const length = (some: Passage['ayahs']): number =>
      some.reduce((sum, [, , text]) => sum + text.length, 0);
    const within = (layout.height * length(ayahs.slice(0, index))) / length(ayahs);
    scroller.current?.scrollTo({ y: layout.y + within - 3 * fontSize, animated: false });
  }

  return (
    <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.page}>
      {passagesOn(mushaf, page).map((passage) => (
        <View key={passage.surah} onLayout={(event) => scrollToSought(passage, event)}>
          {passage.opensSurah && (
            <View role="heading" style={styles.heading}>
              <ScriptureText
                fontSize={fontSize}
              >{`سُورَةُ ${mushaf.surahs[passage.surah - 1]?.ar}`}</ScriptureText>
            </View>
          )}
          {passage.hasBasmala && (
            <ScriptureText fontSize={fontSize}>{mushaf.basmala}</ScriptureText>
          )}
          <ScriptureText fontSize={fontSize}>
            {passage.ayahs.map(([surah, ayah, text]) => (
              <Text
                key={ayah}
                style={ayah > 1 && isSought(surah, ayah) && styles.sought}
              >{`${text} `}</Text>
            ))}
          </ScriptureText>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flexGrow: 1, justifyContent: 'center', padding: SPACE.gutter, gap: SPACE.md },
  heading: {
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: wash(colors.tones.accent),
  },
  sought: { backgroundColor: wash(colors.tones.teal) },
}));
