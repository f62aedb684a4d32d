import { randomUUID } from 'node:crypto';
import { draftRevision } from '@domain/plans/approval';
import { DEMO_DESIGN } from '../../cli/demo/plans';
import { dollars } from '../../tests/support/costs';
import { operation, wellFields } from '../../tests/support/server';
import { useSyncScene } from '../../tests/support/syncing';
import { loadLimits } from '../services/limits';

const scene = useSyncScene();
const draft = (revision = 1, design = DEMO_DESIGN) =>
  draftRevision(randomUUID(), scene.well.id, design, revision);
const attempt = async (member, plan) => (await member.push(operation('wellPlan', plan)))[0];
const maxInForce = async () =>
  (await loadLimits(scene.server.ctx, scene.server.orgId, scene.well.id))?.maxSurfacePsi;

async function submit(author, plan = draft()) {
  return author.save('wellPlan', { ...(await author.save('wellPlan', plan)), status: 'submitted' });
}

describe('approval', () => {
  test('a rejected plan returns to draft with its comment, and only an approval sets the limit', async () => {
    const [engineer, approver] = [await scene.server.as('engineer'), await scene.server.as('approver')];
    const submitted = await submit(engineer);
    expect(await attempt(approver, { ...submitted, status: 'rejected' })).toMatchObject({
      status: 'invalid',
    });
    const returned = await approver.save('wellPlan', {
      ...submitted,
      status: 'rejected',
      decisionComment: 'Lower it.',
    });
    expect(returned).toMatchObject({
      status: 'draft',
      decisionComment: 'Lower it.',
      approverId: approver.memberId,
    });

    const again = await engineer.save('wellPlan', { ...returned, maxSurfacePsi: 600, status: 'submitted' });
    expect(await maxInForce()).toBeUndefined();
    await approver.save('wellPlan', { ...again, status: 'approved', decisionComment: '' });
    expect(await maxInForce()).toBe(600);

    const second = await submit(engineer, draft(2));
    expect(await maxInForce()).toBe(600);
    await approver.save('wellPlan', { ...second, status: 'approved' });
    expect(await maxInForce()).toBe(650);
    expect(await engineer.pull('planDecision')).toMatchObject([
      { revision: 1, decision: 'rejected' },
      { revision: 1, decision: 'approved', oldMaxPsi: null, newMaxPsi: 600 },
      { revision: 2, decision: 'approved', oldMaxPsi: 600, newMaxPsi: 650 },
    ]);
  });

  test('nobody approves a plan that they wrote or submitted, whatever authors the payload claims', async () => {
    const [engineer, approver] = [await scene.server.as('engineer'), await scene.server.as('approver')];
    const edited = await approver.save('wellPlan', {
      ...(await engineer.save('wellPlan', draft())),
      authorIds: [],
    });
    const submitted = await engineer.save('wellPlan', { ...edited, authorIds: [], status: 'submitted' });

    for (const member of [approver, engineer, scene.office]) {
      expect(await attempt(member, { ...submitted, authorIds: [], status: 'approved' })).toMatchObject({
        status: 'forbidden',
      });
    }
  });

  test('a skipped state, an incomplete plan and an edit after submitting or approving are refused', async () => {
    const [engineer, approver] = [await scene.server.as('engineer'), await scene.server.as('approver')];
    const refusal = async (member, plan) => (await attempt(member, plan)).message;
    expect(await refusal(approver, { ...draft(), status: 'approved' })).toBe(
      'A new plan cannot be saved as approved.',
    );
    const saved = await engineer.save('wellPlan', draft());
    expect(await refusal(approver, { ...saved, status: 'approved' })).toBe(
      'A draft plan cannot be saved as approved.',
    );
    expect(await refusal(engineer, { ...saved, maxSurfacePsi: null, status: 'submitted' })).toContain(
      'maximum surface',
    );
    expect(await refusal(engineer, draft(2))).toContain('only follow an approved');

    const submitted = await engineer.save('wellPlan', { ...saved, status: 'submitted' });
    expect(await refusal(engineer, { ...submitted, maxSurfacePsi: 900 })).toContain('cannot be saved');
    expect(await refusal(approver, { ...submitted, maxSurfacePsi: 900, status: 'approved' })).toContain(
      'cannot change',
    );
    const approved = await approver.save('wellPlan', { ...submitted, status: 'approved' });
    expect(await refusal(engineer, { ...approved, maxSurfacePsi: 900 })).toContain('read-only');
    expect(await maxInForce()).toBe(650);
  });
});

describe('the estimate', () => {
  const estimate = async (body) =>
    (await scene.office.http.post(`/wells/${scene.well.id}/estimate`, body)).data;

  test('is of the newest plan, or of the design that is sent', async () => {
    expect((await estimate({})).code).toBe('noPlan');
    const ofDesign = await estimate({ design: DEMO_DESIGN });
    await scene.office.save('wellPlan', draft());
    const headers = { authorization: `Bearer ${scene.office.tokens.accessToken}` };
    const bodiless = await fetch(`${scene.server.url}/wells/${scene.well.id}/estimate`, {
      method: 'POST',
      headers,
    });

    expect(await bodiless.json()).toEqual(ofDesign);
    expect(ofDesign.basis).toContain('no completed wells');
  });

  test("moves toward the organization's own costs, in the same currency only", async () => {
    const totals = [(await estimate({ design: DEMO_DESIGN })).total];
    for (const currency of ['NOK', 'USD', 'USD']) {
      const { id: wellId } = await scene.office.save('well', wellFields({ status: 'completed', currency }));
      await scene.office.save(
        'dailyCost',
        scene.report(1, dollars(12_000_000), { wellId, depthEndFt: 17_000 }),
      );
      totals.push((await estimate({ design: DEMO_DESIGN })).total);
    }
    const [assumed, withOtherCurrency, withOne, withTwo] = totals;

    expect(withOtherCurrency).toBe(assumed);
    expect([assumed < withOne, withOne < withTwo, withTwo < dollars(12_500_000)]).toEqual([true, true, true]);
  });
});
