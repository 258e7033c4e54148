import {applyCatchChanges} from '../catches/applyCatchChanges';
import {deleteCatchOperation} from '../catches/deleteCatch';
import {downscalePhotoOperation} from '../catches/downscalePhoto';
import {editCatchOperation} from '../catches/editCatch';
import {uploadCatchOperation} from '../catches/uploadCatch';
import type {SyncFeature} from '../syncFeature';

export const catchesFeature: SyncFeature = {
  operations: [
    downscalePhotoOperation,
    uploadCatchOperation,
    editCatchOperation,
    deleteCatchOperation,
  ],
  changeAppliers: {catch: applyCatchChanges},
};
