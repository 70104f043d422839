// Subqueries, inside a query on `photos`, for what shows the photo.

import type { ExpressionBuilder } from 'kysely';
import type { Tables } from '../database/tables';

type OnPhotos = ExpressionBuilder<Tables, 'photos'>;

export const messagesShowingIt = (eb: OnPhotos) =>
  eb
    .selectFrom('messagePhotos')
    .innerJoin('messages', 'messages.id', 'messageId')
    .select('messageId')
    .whereRef('messagePhotos.path', '=', 'photos.path');

export const isProfilePhoto = (eb: OnPhotos) =>
  eb.or(
    (['residents', 'careSettings'] as const).map(table =>
      eb.exists(
        eb
          .selectFrom(table)
          .select('id')
          .whereRef('photoPath', '=', 'photos.path'),
      ),
    ),
  );

export const wasUploadedBy = (eb: OnPhotos, userId: string) =>
  eb.exists(
    eb
      .selectFrom('photoUploaders')
      .select('userId')
      .whereRef('photoUploaders.path', '=', 'photos.path')
      .where('userId', '=', userId),
  );

export const wasEditedOut = (eb: OnPhotos) =>
  eb.exists(
    eb
      .selectFrom('droppedPhotos')
      .select('messageId')
      .whereRef('droppedPhotos.path', '=', 'photos.path'),
  );
