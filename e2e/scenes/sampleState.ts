import { subDays } from 'date-fns/subDays';
import seedrandom from 'seedrandom';
import type { BirdList } from '@/practice/birdLists';
import { planDailyPractice } from '@/practice/practicePlan';
import type { Progress } from '@/quiz/progress';
import { readCatalogFacts } from '../../test/birdFacts';
import { buildBird } from '../../test/builders';
import { SessionDriver } from '../../test/SessionDriver';

export const SAMPLE_LIST: BirdList = {
  id: 'course',
  name: 'Feldornithologie',
  birdIds: ['regulus-regulus', 'phoenicurus-phoenicurus', 'sylvia-atricapilla', 'parus-major', 'upupa-epops'],
};

/** Six weeks of practice by a learner who improves. */
export function buildSampleProgress(): Progress {
  const birds = readCatalogFacts().flatMap((facts) =>
    facts.edition === 'light' ? buildBird(facts.id, facts) : [],
  );
  const driver = new SessionDriver(birds);
  const random = seedrandom('sample');
  for (let daysAgo = 43; daysAgo > 0; daysAgo -= 3) {
    driver.now = subDays(new Date(), daysAgo);
    driver.startSession({
      mode: 'practice',
      plan: planDailyPractice(birds, driver.progress, driver.now),
    });
    driver.finishSession((round) =>
      random() < 0.85 - daysAgo / 90 ? round.targetBirdIds : round.choiceBirdIds.slice(0, 1),
    );
  }
  return driver.progress;
}
