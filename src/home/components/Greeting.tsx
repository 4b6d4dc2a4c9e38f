import { profileFeed } from '../../api/accounts';
import {
  Avatar,
  GradientHeader,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFeed, useNow, useUserId } from '../../store';
import { makeStyles, radii } from '../../theme';
import { greetingAt } from '../greeting';

export function Greeting() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const me = useFeed(profileFeed(useUserId())).data;
  const { hello, question } = greetingAt(useNow());
  const firstName = me?.displayName.split(/\s/)[0];

  return (
    <GradientHeader overlap>
      <Row gap="md">
        <Stack gap="none" grow>
          <Text tone="white" numberOfLines={1}>
            {firstName ? `${hello}, ${firstName}` : hello}
          </Text>
          <Text variant="hero" tone="white" heading>
            {question}
          </Text>
        </Stack>
        {me && (
          <Touchable
            label="Your profile"
            onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
            style={styles.ring}
          >
            <Avatar
              overGradient
              id={me.id}
              name={me.displayName}
              photoUrl={me.photoUrl}
            />
          </Touchable>
        )}
      </Row>
    </GradientHeader>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: {
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.white,
  },
}));
