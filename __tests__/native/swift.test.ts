import { mapValues } from 'es-toolkit';
import {
  APP_LINK,
  glanceCardSchema,
  glancePassSchema,
  glanceSchema,
  glanceStandingSchema,
  rankingAnswerSchema,
  restingGlances,
  swipeAnswerSchema,
  voteKeySchema,
} from '../../domain';
import { filesInIos, readInIos } from './iosFiles';
import { membersOf, parseSwift, syntaxFaults } from './swiftSource';

// No compiler runs here: a wrong type or API name passes.

test.each(filesInIos('**/*.swift'))('%s is sound Swift syntax', file => {
  expect(syntaxFaults(parseSwift(readInIos(file)))).toEqual([]);
});

test.each(['struct Card { let name: String', 'let card = Card(name: name'])(
  'broken syntax is noticed: %s',
  source => {
    expect(syntaxFaults(parseSwift(source))).not.toEqual([]);
  },
);

describe('the Swift models', () => {
  const source = readInIos('Shared/Glance.swift');
  const models = parseSwift(source);
  const structs = {
    Glance: glanceSchema,
    GlanceCard: glanceCardSchema,
    GlanceStanding: glanceStandingSchema,
    GlancePass: glancePassSchema,
    VoteKey: voteKeySchema,
    SwipeAnswer: swipeAnswerSchema,
    RankingAnswer: rankingAnswerSchema,
  };

  /** A pattern for the Swift types that can decode it. */
  function swiftTypeFor(schema) {
    switch (schema.type) {
      case 'optional':
        return `${swiftTypeFor(schema.unwrap())}\\?`;
      case 'array':
        return `\\[${swiftTypeFor(schema.element)}\\]`;
      case 'object':
        return Object.keys(structs).find(name => structs[name] === schema);
      default:
        return {
          string: '(String|URL)',
          number: '(Double|Date)',
          boolean: 'Bool',
          enum: 'GlanceState',
        }[schema.type];
    }
  }

  test.each(Object.keys(structs))(
    '%s has the endpoint’s fields, with their types',
    name => {
      const fields = membersOf(models, name).map(member =>
        member.match(/(\w+): (\S+)/).slice(1),
      );
      expect(Object.fromEntries(fields)).toEqual(
        mapValues(structs[name].shape, field =>
          expect.stringMatching(`^${swiftTypeFor(field)}$`),
        ),
      );
    },
  );

  test('know every state', () => {
    expect(membersOf(models, 'GlanceState')).toEqual([
      `case ${glanceSchema.shape.state.options.join(', ')}`,
    ]);
  });

  test.each(Object.values(restingGlances))(
    'word $state as Android does',
    ({ state, title, detail }) => {
      expect(source).toContain(
        `state: .${state}, title: "${title}", detail: "${detail}"`,
      );
      expect(source).toContain(`"${APP_LINK}"`);
    },
  );
});

test('every colour that Swift names is in the theme', () => {
  const named = filesInIos('**/*.swift').flatMap(file =>
    [...readInIos(file).matchAll(/(?:Color|tone)\("(\w+)"\)/g)].map(
      ([, name]) =>
        `Shared/Views/Theme.xcassets/${name}.colorset/Contents.json`,
    ),
  );
  expect(named).not.toEqual([]);
  expect(filesInIos('**/*.colorset/*')).toEqual(expect.arrayContaining(named));
});

test('the bridge exports the methods that the module has', () => {
  const exported = readInIos('Tallyfork/Surfaces/SurfacesBridge.m')
    .match(/RCT_EXTERN_METHOD.*/g)
    .map(line => line.match(/\w+:/g).join(''));
  expect(
    readInIos('Tallyfork/Surfaces/SurfacesModule.swift').match(
      /(?<=@objc\()[\w:]+:/g,
    ),
  ).toEqual(exported);
});
