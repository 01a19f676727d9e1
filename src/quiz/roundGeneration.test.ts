import * as fc from 'fast-check';
import { buildBird, buildBirds, buildRecording } from '../../test/builders';
import { SessionDriver } from '../../test/SessionDriver';

const sessionArbitrary = fc
  .record({
    simultaneous: fc.integer({ min: 1, max: 6 }),
    minChoices: fc.integer({ min: 4, max: 12 }),
    extraBirdCount: fc.nat(20),
    seed: fc.nat(),
  })
  .map(({ simultaneous, minChoices, extraBirdCount, seed }) => {
    const choices = Math.max(simultaneous, minChoices);
    return new SessionDriver(buildBirds(choices + extraBirdCount), seed)
      .startQuiz({ simultaneous, choices })
      .finishSession().session;
  });

function checkAllRounds(assertRound) {
  const property = fc.property(sessionArbitrary, (session) =>
    session.rounds.forEach((round) => assertRound(round, session)),
  );
  fc.assert(property, { seed: 1 });
}

describe('a quiz round', () => {
  it('has `simultaneous` distinct targets', () => {
    checkAllRounds((round, { settings }) =>
      expect(new Set(round.targetBirdIds).size).toBe(settings.simultaneous),
    );
  });

  it('has `choices` distinct answers', () => {
    checkAllRounds((round, { settings }) => {
      expect(round.choiceBirdIds).toHaveLength(settings.choices);
      expect(new Set(round.choiceBirdIds).size).toBe(settings.choices);
    });
  });

  it('offers every target', () => {
    checkAllRounds((round) =>
      expect(round.choiceBirdIds).toEqual(expect.arrayContaining(round.targetBirdIds)),
    );
  });

  it('differs from the previous target set where another exists', () => {
    checkAllRounds((round, { rounds, poolBirdIds, settings }) => {
      fc.pre(poolBirdIds.length > settings.simultaneous);
      expect(new Set(round.targetBirdIds)).not.toEqual(new Set(rounds[round.index - 1]?.targetBirdIds));
    });
  });

  it('starts each track within its first 2 s', () => {
    checkAllRounds((round) =>
      expect(round.tracks.filter(({ offsetSec }) => offsetSec < 0 || offsetSec > 2)).toEqual([]),
    );
  });

  it('varies the offsets', () => {
    const { round } = new SessionDriver(buildBirds(6)).startQuiz({ simultaneous: 4 });

    expect(new Set(round.tracks.map((track) => track.offsetSec)).size).toBe(4);
  });

  it('repeats the only target set', () => {
    const { session } = new SessionDriver(buildBirds(4)).startQuiz({ simultaneous: 4 }).finishSession();

    expect(session.rounds.map((round) => round.targetBirdIds.length)).toEqual(Array(10).fill(4));
  });

  it('draws only from the pool', () => {
    const driver = new SessionDriver(buildBirds(20)).startQuiz();
    const poolBirdIds = ['bird-1', 'bird-2', 'bird-3', 'bird-4'];

    driver.startSession({ mode: 'quiz', settings: driver.session.settings, poolBirdIds });

    expect([...driver.round.choiceBirdIds].sort()).toEqual(poolBirdIds);
  });

  it('puts the target at every answer position', () => {
    const { session } = new SessionDriver(buildBirds(10)).startQuiz({ rounds: 50 }).finishSession();

    const positions = session.rounds.map((round) => round.choiceBirdIds.indexOf(round.targetBirdIds[0]));
    expect(new Set(positions)).toEqual(new Set([0, 1, 2, 3]));
  });

  it('starts a short recording from its beginning', () => {
    const birds = [...'abcd'].map((id) =>
      buildBird(id, { recordings: [buildRecording(id, { durationSec: 1.5 })] }),
    );

    const { round } = new SessionDriver(birds).startQuiz({ simultaneous: 3 });

    expect(round.tracks.map((track) => track.offsetSec)).toEqual([0, 0, 0]);
  });

  it('avoids the recording last played for a bird', () => {
    const { session } = new SessionDriver(buildBirds(4)).startQuiz({ simultaneous: 4 }).finishSession();

    const recordingIds = session.rounds.map(
      (round) => round.tracks.find((track) => track.birdId === 'bird-1').recordingId,
    );
    expect(recordingIds.filter((id, index) => id === recordingIds[index - 1])).toEqual([]);
  });

  it('plays only calls with the call filter', () => {
    const { session } = new SessionDriver(buildBirds(4))
      .startQuiz({ recordingFilter: 'call' })
      .finishSession();

    expect(session.rounds.filter((round) => round.tracks[0].recordingId.endsWith('-call'))).toHaveLength(10);
  });
});

describe('a pair drill', () => {
  const playDrill = () =>
    new SessionDriver(buildBirds(6))
      .startSession({ mode: 'pairDrill', poolBirdIds: ['bird-2', 'bird-5'] })
      .finishSession().session;

  it('offers the same two answers in ten rounds', () => {
    expect(playDrill().rounds.map((round) => round.choiceBirdIds)).toEqual(
      Array(10).fill(['bird-2', 'bird-5']),
    );
  });

  it('can draw the same target twice in a row', () => {
    const targets = playDrill().rounds.map((round) => round.targetBirdIds[0]);

    expect(targets.join()).toMatch(/(bird-\d),\1/);
  });
});

describe('an exam', () => {
  const poolBirdIds = ['bird-1', 'bird-2', 'bird-3'];
  const playExam = () =>
    new SessionDriver(buildBirds(6))
      .startSession({ mode: 'exam', poolBirdIds, questionCount: 3 })
      .finishSession(() => []).session;

  it('asks each bird once, also after a miss', () => {
    expect(
      playExam()
        .rounds.flatMap((round) => round.targetBirdIds)
        .sort(),
    ).toEqual(poolBirdIds);
  });

  it('plays each recording from its beginning', () => {
    expect(playExam().rounds.map((round) => round.tracks[0].offsetSec)).toEqual([0, 0, 0]);
  });
});
