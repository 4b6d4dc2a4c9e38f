import { compact } from 'es-toolkit';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import type { Glance } from '../../../../domain';
import type { Colors } from '../../../theme/colors';
import { dayAndTimeWords } from '../../../time/words';
import {
  brandFill,
  layout,
  Pill,
  plainFill,
  StandingLine,
  Words,
} from './widgetParts';

interface Props {
  glance: Glance;
  colors: Colors;
}

const opening = ({ link }: Glance) => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri: link },
});

function buttonsFor(glance: Glance) {
  const { state, vote, card } = glance;
  if (card) {
    return ['No', 'Yes'].map(label => ({
      label,
      accessibilityLabel: `${label} to ${card.name}`,
      isMain: label === 'Yes',
      clickAction: 'ANSWER',
      clickActionData: {
        ...vote,
        placeId: card.placeId,
        isYes: label === 'Yes',
      },
    }));
  }
  if (state === 'voting') {
    return [{ label: 'Rank them', isMain: true, ...opening(glance) }];
  }
  return state === 'offline'
    ? [{ label: 'Try again', clickAction: 'REFRESH' }]
    : [];
}

/** Android shows the widget as a picture, so a screen reader has only this. */
const spoken = ({
  heading,
  notice,
  title,
  detail,
  card,
  progress,
  standings,
}: Glance) =>
  compact([
    heading,
    notice,
    title,
    detail,
    card?.caution,
    progress,
    ...standings.map(({ name, score }) => `${name}, ${score}`),
  ]).join('. ');

export function VoteWidget({ glance, colors }: Props) {
  const { heading, title, detail, deadline, card, credit, notice } = glance;
  const isWinner = glance.state === 'winner';
  const tone = (color: string) => (isWinner ? colors.white : color);
  const footnote = notice ?? glance.progress;

  return (
    <FlexWidget
      {...opening(glance)}
      accessibilityLabel={spoken(glance)}
      style={{
        ...styles.card,
        ...(isWinner ? brandFill : plainFill(colors.card)),
      }}
    >
      <FlexWidget style={layout.row}>
        <FlexWidget style={layout.rest}>
          <Words text={heading} color={tone(colors.action)} size={13} isBold />
        </FlexWidget>
        {deadline !== undefined && (
          <Words
            text={`Ends: ${dayAndTimeWords(deadline, Date.now())}`}
            color={colors.muted}
          />
        )}
      </FlexWidget>

      <FlexWidget style={styles.middle}>
        <Words
          text={title}
          color={tone(colors.ink)}
          size={isWinner ? 26 : 19}
          lines={isWinner ? 2 : 1}
          isBold
        />
        <Words
          text={detail}
          color={tone(colors.muted)}
          size={13}
          lines={deadline ? 1 : 2}
        />
        {card?.caution && (
          <Words text={card.caution} color={colors.warning} lines={2} />
        )}
        {glance.state === 'voted' &&
          glance.standings.map(standing => (
            <StandingLine
              key={standing.placeId}
              standing={standing}
              colors={colors}
            />
          ))}
      </FlexWidget>

      <FlexWidget style={layout.row}>
        {buttonsFor(glance).map(button => (
          <Pill key={button.label} {...button} colors={colors} />
        ))}
      </FlexWidget>

      <FlexWidget style={layout.row}>
        <FlexWidget style={layout.rest}>
          {footnote && (
            <Words
              text={footnote}
              color={tone(notice ? colors.error : colors.muted)}
              isBold
            />
          )}
        </FlexWidget>
        {credit && <Words text={credit} color={tone(colors.muted)} />}
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    padding: 14,
    borderRadius: 24,
    flexGap: 4,
  },
  middle: {
    width: 'match_parent',
    height: 0,
    flex: 1,
    justifyContent: 'center',
    flexGap: 2,
  },
} satisfies Record<string, FlexWidgetStyle>;
