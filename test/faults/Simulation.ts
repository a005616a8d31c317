import { mapValues, pick } from 'es-toolkit';

import { getPendingAssets } from '@/database/deletion/deletionRepository';
import { queueAssets, restoreAssets, setAssetsReviewed } from '@/services/assetDecisions';
import { deletePendingAssets } from '@/services/deletion/assetDeletion';
import { choosePick, keepGroup } from '@/services/groups/groupDecisions';
import type { Runtime } from '@/services/runtime';

import { syncLibrary } from '../syncLibrary';
import { findDriftedTables } from './findDriftedTables';
import { analyzeLibrary, launchRuntime, readIndex, type IndexedAsset } from './launchRuntime';
import type { Decisions, LibraryModel, Photo } from './LibraryModel';
import type { DeletionStep, Step } from './steps';

function getSortedIds(photos: readonly Photo[]): string[] {
  return photos.map(({ asset }) => asset.id).sort();
}

/** Applies each step to the real workflows and to the model. The user acts on what the index shows. */
export class Simulation {
  constructor(
    private readonly model: LibraryModel,
    private runtime: Runtime,
  ) {}

  async runStep(step: Step): Promise<void> {
    const { model, runtime } = this;
    switch (step.type) {
      case 'queue':
        await queueAssets(
          runtime,
          await this.recordDecisions(step.ids, { isPending: true }),
          'manual',
        );
        return;
      case 'restore':
        await restoreAssets(runtime, await this.recordDecisions(step.ids, { isPending: false }));
        return;
      case 'review':
        return setAssetsReviewed(
          runtime,
          await this.recordDecisions(step.ids, { isReviewed: true }),
          true,
        );
      case 'keepGroup':
      case 'choosePick':
        return this.decideGroup(step.type, step.id);
      case 'delete':
        return this.deletePending(step);
      case 'removePhoto':
        return model.removePhotos([step.id]);
      case 'editPhoto':
        return model.editPhoto(step.id);
      case 'reuseId':
        return model.createPhoto(step.id);
      case 'narrowAccess':
        return model.setSelection(step.ids);
      case 'restoreAccess':
        return model.setSelection(null);
      case 'analyze':
        return analyzeLibrary(runtime);
      case 'relaunch':
        await runtime.close();
        this.runtime = await launchRuntime(model.services);
        return this.syncAndVerifyIndex();
      case 'sync':
        return this.syncAndVerifyIndex();
    }
  }

  async expectInvariants(): Promise<void> {
    const { model, runtime } = this;
    const rows = await readIndex(runtime);
    for (const photo of model.listPhotos()) {
      const row = rows.find(({ createdAt }) => createdAt === photo.asset.capturedAt);
      const storedDecisions = mapValues(photo.decisions, (_value, key) => row?.[key] === 1);
      expect({ id: photo.asset.id, ...storedDecisions }).toEqual({
        id: photo.asset.id,
        ...photo.decisions,
      });
    }
    expect(await findDriftedTables(runtime.database)).toEqual([]);
  }

  private async readVisibleRows(): Promise<IndexedAsset[]> {
    return (await readIndex(this.runtime)).filter(({ isAccessible }) => isAccessible);
  }

  /** Records `decisions` for the visible members of `ids`, and returns those. */
  private async recordDecisions(
    ids: readonly string[],
    decisions: Partial<Decisions>,
  ): Promise<string[]> {
    const rows = (await this.readVisibleRows()).filter(({ id }) => ids.includes(id));
    rows.forEach((row) => Object.assign(this.model.getPhoto(row).decisions, decisions));
    return rows.map(({ id }) => id);
  }

  private async decideGroup(type: 'keepGroup' | 'choosePick', assetId: string): Promise<void> {
    const rows = await this.readVisibleRows();
    const groupId = rows.find(({ id }) => id === assetId)?.groupId;
    if (!groupId) return;
    const memberIds = rows.filter((row) => row.groupId === groupId).map(({ id }) => id);
    if (type === 'keepGroup') {
      await this.recordDecisions(memberIds, { isKept: true, isPending: false });
      await keepGroup(this.runtime, groupId);
    } else {
      await this.recordDecisions(memberIds, { isPicked: false });
      await this.recordDecisions([assetId], { isPicked: true, isPending: false });
      await choosePick(this.runtime, groupId, assetId);
    }
  }

  private async syncAndVerifyIndex(): Promise<void> {
    const previousRows = await readIndex(this.runtime);
    await syncLibrary(this.runtime);
    const rows = await this.readVisibleRows();

    expect(rows.map(({ id }) => id)).toEqual(getSortedIds(this.model.listAccessiblePhotos()));
    for (const row of rows) {
      const { asset } = this.model.getPhoto(row);
      expect(this.model.listPhotos()).toContain(this.model.getPhoto(row));
      expect(row).toMatchObject(pick(asset, ['modifiedAt', 'fileSize']));
      // An analysis survives exactly when its photo is the same and unedited.
      const unchangedRow = previousRows.find(
        ({ createdAt, modifiedAt }) => createdAt === row.createdAt && modifiedAt === row.modifiedAt,
      );
      expect(row.analysisStatus).toBe(unchangedRow?.analysisStatus ?? null);
    }
  }

  private async deletePending({ stepsBeforeConfirming, answers }: DeletionStep): Promise<void> {
    const { model, runtime } = this;
    const confirmedIds = (await getPendingAssets(runtime.database)).map(({ id }) => id);
    const confirmedPhotos = (await this.readVisibleRows())
      .filter(({ id }) => confirmedIds.includes(id))
      .map((row) => model.getPhoto(row));
    for (const step of stepsBeforeConfirming) await this.runStep(step);
    const deletableIds = getSortedIds(
      model
        .listAccessiblePhotos()
        .filter((photo) => photo.decisions.isPending && confirmedPhotos.includes(photo)),
    );

    const requests: (readonly string[])[] = [];
    const deletedIds: string[] = [];
    const deleteAssets = jest.spyOn(model.services.photoLibrary, 'deleteAssets');
    deleteAssets.mockImplementation(async (ids) => {
      const answer = answers[requests.length] ?? 'approve';
      requests.push(ids);
      if (answer === 'decline') throw new Error('Deletion request was declined');
      const removedIds = answer === 'skipLast' ? ids.slice(0, -1) : ids;
      deletedIds.push(...removedIds);
      model.removePhotos(removedIds);
    });
    const result = await deletePendingAssets(runtime, confirmedIds);
    deleteAssets.mockRestore();

    expect(deletableIds).toEqual(expect.arrayContaining(requests.flat()));
    expect(requests).not.toContainEqual([]);
    expect(result).toMatchObject({
      isComplete: deletedIds.length === deletableIds.length,
      deleted: { assetIds: deletedIds },
      saveError: null,
    });
  }
}
