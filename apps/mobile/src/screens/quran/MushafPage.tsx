import { RADIUS, SPACE, wash } from '@lcs/client/tokens';
import { useRef, type ReactNode } from 'react';
import { ScrollView, Text, View, type LayoutChangeEvent } from 'react-native';
import type { Mushaf } from '../../api/worship/mushaf';
import { useReaderSize, useReading } from '../../api/worship/reading';
import { ScriptureText } from '../../components/common/ScriptureText';
import { makeStyles } from '../../theme/theme';
import { passagesOn, verseKey, type Passage } from './mushaf.model';

interface Props {
  mushaf: Mushaf;
  page: number;
  /** The `surah:ayah` that is highlighted, and scrolled to when the page is laid out. */
  chosen?: string;
  onChoose: (verse: string | undefined) => void;
}

export function MushafPage({ mushaf, page, chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { fontSize } = useReaderSize();
  const scroller = useRef<ScrollView>(null);
  const marked = useReading(({ verses }) => verses);

  // Text inside text has no position of its own, so the ayah's is judged from the letters before it.
  function scrollToChosen(
    { ayahs }: Passage,
    { nativeEvent: { layout } }: LayoutChangeEvent,
  ): void {
    const index = ayahs.findIndex((ayah) => verseKey(ayah) === chosen);
    if (index < 0) return;
    const length = (some: Passage['ayahs']): number =>
      some.reduce((sum, [, , text]) => sum + text.length, 0);
    const within = (layout.height * length(ayahs.slice(0, index))) / length(ayahs);
    scroller.current?.scrollTo({ y: layout.y + within - 3 * fontSize, animated: false });
  }

  return (
    <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.page}>
      {passagesOn(mushaf, page).map((passage) => (
        <View key={passage.surah} onLayout={(event) => scrollToChosen(passage, event)}>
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
            {passage.ayahs.map((ayah) => {
              const verse = verseKey(ayah);
              const [, , text] = ayah;
              return (
                <Text
                  key={verse}
                  style={[
                    marked.includes(verse) && styles.marked,
                    verse === chosen && styles.chosen,
                  ]}
                  onPress={() => onChoose(verse === chosen ? undefined : verse)}
                >{`${text} `}</Text>
              );
            })}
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
  marked: { backgroundColor: wash(colors.tones.accent) },
  chosen: { backgroundColor: wash(colors.tones.teal) },
}));
