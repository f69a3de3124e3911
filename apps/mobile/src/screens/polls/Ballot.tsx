import { formatWhen, metaLine } from '@lcs/client/format';
import { RADIUS, SIZE, SPACE, wash } from '@lcs/client/tokens';
import { errorText } from '@lcs/client/translations';
import type { Poll } from '@lcs/contracts/api/polls';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVote } from '../../api/polls/polls';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { Pill } from '../../components/common/Pill';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Row, SplitRow, Stack } from '../../components/layout/Stack';
import { makeStyles } from '../../theme/theme';
import { tallyOf, toResults } from './polls.model';

function Results({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  return toResults(poll).map(({ option, percent, isMine }) => (
    <Stack key={option} gap="xs">
      <SplitRow
        end={
          <Row>
            {isMine && <Pill tone="accent" label={t('polls.yourVote')} />}
            <Text variant="amount">{isolateLtr(`${percent}%`)}</Text>
          </Row>
        }
      >
        <Text ink="strong">{option}</Text>
      </SplitRow>
      <ProgressBar label={option} fraction={percent / 100} tone={isMine ? 'accent' : 'blue'} />
    </Stack>
  ));
}

/** A poll's options until one has voted or it has closed, then its results. */
export function Ballot({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // By its words, since an edit may move or drop the option that was chosen.
  const [chosen, setChosen] = useState<string>();
  const choice = poll.options.findIndex((option) => option === chosen);
  const voting = useVote(poll);
  const { votes, closesAt, isClosed } = poll;

  const options = poll.options.map((option, index) => {
    const isChosen = index === choice;
    return (
      <Touchable
        key={option}
        role="radio"
        aria-checked={isChosen}
        onPress={() => setChosen(option)}
        style={[styles.option, isChosen && styles.chosen]}
      >
        <Icon glyph={isChosen ? CircleDot : Circle} ink={isChosen ? 'accent' : 'muted'} />
        <Stack fill>
          <Text ink="strong">{option}</Text>
        </Stack>
      </Touchable>
    );
  });

  return (
    <>
      {votes ? (
        <Results poll={poll} />
      ) : (
        <Stack gap="sm" role="radiogroup" aria-label={t('polls.options')}>
          {options}
        </Stack>
      )}
      <Banner tone="red" text={voting.error && errorText(voting.error)} />
      {!votes && (
        <Button
          label={t('polls.vote')}
          disabled={choice < 0 || poll.visibility !== 'live'}
          busy={voting.isPending}
          onPress={() => voting.mutate(choice)}
        />
      )}
      <Text variant="caption">
        {metaLine(
          tallyOf(t, poll) ?? t('polls.oneVote'),
          closesAt && t(isClosed ? 'polls.closed' : 'polls.closes', { when: formatWhen(closesAt) }),
        )}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  option: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.tones.accent, backgroundColor: wash(colors.tones.accent) },
}));
