import {
  beats,
  DUEL_CODE_LENGTH,
  DUEL_DAYS,
  parseDuelCode,
  QUIZ_LENGTH,
  XP,
  type DuelHistory,
  type DuelReply,
  type EntryRequest,
} from '@city-stories/contract';
import type { Caller } from '../accounts/callers';
import type { Catalogue } from '../catalogue/catalogue';
import { DAY_MS } from '../core/dates';
import { Refusal } from '../core/errors';
import { randomCode } from '../core/secrets';
import type { Database, Db } from '../db/database';
import * as repository from './repository';
import type { DuelRow, EntryRow } from './repository';

const HISTORY_LENGTH = 100;

const hasExpired = ({ expiresAt }: DuelRow) => expiresAt.getTime() <= Date.now();

function refusalOfEntry(duel: DuelRow, entries: EntryRow[], userId: string): Refusal | undefined {
  const isCreator = duel.creatorId === userId;
  if (entries.some((entry) => entry.userId === userId)) {
    return isCreator
      ? new Refusal('own_duel', 'You cannot join your own duel.')
      : new Refusal('already_answered', 'You have answered this duel already.');
  }
  if (duel.completed && !isCreator) return new Refusal('duel_taken', 'Someone else has taken this duel.');
  if (hasExpired(duel)) return new Refusal('duel_expired', 'This duel has expired.');
}

export class Duels {
  constructor(
    private readonly database: Database,
    private readonly catalogue: Catalogue,
  ) {}

  async create(caller: Caller, cityId: string): Promise<DuelReply> {
    const { quiz } = this.catalogue.get(cityId);
    if (quiz.length !== QUIZ_LENGTH) throw new Refusal('no_quiz', 'This city has no quiz.');
    const duel = await repository.insertDuel(this.database.db, {
      code: randomCode(DUEL_CODE_LENGTH),
      cityId,
      creatorId: caller.userId,
      // A copy, so that a seed edited meanwhile cannot change what the two players are asked.
      questions: quiz,
      expiresAt: new Date(Date.now() + DUEL_DAYS * DAY_MS),
    });
    return duel ? this.viewOf(duel, [], caller) : this.create(caller, cityId);
  }

  async read(caller: Caller, typedCode: string): Promise<DuelReply> {
    const { db } = this.database;
    const duel = await this.find(db, typedCode);
    return this.viewOf(duel, await repository.listEntries(db, [duel.id]), caller);
  }

  async history(caller: Caller): Promise<DuelHistory> {
    const { db } = this.database;
    const duels = await repository.listDuelsOf(db, caller.userId, HISTORY_LENGTH);
    const entries = await repository.listEntries(
      db,
      duels.map(({ id }) => id),
    );
    const entriesOf = (id: string) => entries.filter(({ duelId }) => duelId === id);
    return {
      duels: duels
        .filter(({ cityId }) => this.catalogue.find(cityId))
        .map((duel) => this.viewOf({ ...duel, questions: [] }, entriesOf(duel.id), caller)),
    };
  }

  async enter(caller: Caller, typedCode: string, { answers, timeMs }: EntryRequest): Promise<DuelReply> {
    const { userId } = caller;
    await this.database.transaction(async (tx) => {
      const duel = await this.find(tx, typedCode, { lock: true });
      const entries = await repository.listEntries(tx, [duel.id]);
      const refusal = refusalOfEntry(duel, entries, userId);
      if (refusal) throw refusal;

      const right = duel.questions.flatMap(({ correctIndex }, index) =>
        answers[index] === correctIndex ? [index] : [],
      );
      const entry = { duelId: duel.id, userId, answers, score: right.length, timeMs, won: false };
      await repository.insertEntry(tx, entry);
      const newlyRight = await repository.markPaid(tx, userId, duel.cityId, right);
      await repository.payXp(tx, userId, newlyRight * XP.correctAnswer);
      if (duel.creatorId !== userId) await repository.markCompleted(tx, duel.id);

      const [rival] = entries;
      const winner = rival && (beats(entry, rival) ? entry : beats(rival, entry) ? rival : undefined);
      if (!winner) return;
      await repository.markWon(tx, winner);
      await repository.payXp(tx, winner.userId, XP.duelWin);
    });
    return this.read(caller, typedCode);
  }

  private async find(db: Db, typedCode: string, options?: { lock: boolean }): Promise<DuelRow> {
    const code = parseDuelCode(typedCode);
    if (!code) throw new Refusal('invalid_code', `A duel code is ${DUEL_CODE_LENGTH} letters and digits.`);
    const duel = await repository.findDuel(db, code, options);
    if (!duel || !this.catalogue.find(duel.cityId))
      throw new Refusal('duel_not_found', 'No duel has this code.');
    return duel;
  }

  /** Right answers and the rival's entry are kept from anyone who has not answered. */
  private viewOf(duel: DuelRow, entries: EntryRow[], { userId }: Caller): DuelReply {
    const hasAnswered = entries.some((entry) => entry.userId === userId);
    return {
      duel: {
        id: duel.id,
        code: duel.code,
        cityId: duel.cityId,
        city: this.catalogue.get(duel.cityId).city,
        questions: hasAnswered
          ? duel.questions
          : duel.questions.map(({ prompt, options }) => ({ prompt, options })),
        status: duel.completed ? 'completed' : hasExpired(duel) ? 'expired' : 'open',
        role: duel.creatorId === userId ? 'creator' : hasAnswered ? 'invitee' : 'visitor',
        createdAt: duel.createdAt.toISOString(),
        expiresAt: duel.expiresAt.toISOString(),
      },
      entries: (hasAnswered ? entries : [])
        .map(({ userId: player, answers, score, timeMs, won }) => ({
          mine: player === userId,
          answers,
          score,
          timeMs,
          won,
        }))
        .sort((a, b) => Number(b.mine) - Number(a.mine)),
    };
  }
}
