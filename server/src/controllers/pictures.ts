import {articleImageQuery, articleSchema, detailSchemas} from '@covid-health/domain';

import type {Context} from '../context';
import {fileOf, idParams, type Api} from '../http/api';
import {viewerOf} from '../http/auth';
import {sendFile} from '../http/files';
import {acceptUploads, receivePicture} from '../http/uploads';
import {readArticleImage, setArticleImage} from '../services/articleImages';
import {attachPhoto, readPhoto} from '../services/ticketPhotos';

const jpeg = 'image/jpeg';

export async function pictureRoutes(api: Api, {store}: Context): Promise<void> {
  await acceptUploads(api);
  const onePicture = {params: idParams, response: {200: fileOf(jpeg)}};

  api.post(
    '/tickets/:id/photo',
    {
      config: {access: 'signedIn', fileFields: ['photo']},
      schema: {
        summary: 'Add the photo to my ticket',
        params: idParams,
        response: {200: detailSchemas.ticket},
      },
    },
    request => attachPhoto(store, request.caller, request.params.id, () => receivePicture(request)),
  );

  api.get(
    '/tickets/:id/photo',
    {config: {access: 'signedIn'}, schema: {summary: "A ticket's photo", ...onePicture}},
    async ({caller, params}, reply) =>
      sendFile(reply, jpeg, await readPhoto(store, caller, params.id)),
  );

  api.post(
    '/articles/:id/image',
    {
      config: {access: 'admin', fileFields: ['image', 'photo']},
      schema: {
        summary: "Set an article's image",
        params: idParams,
        querystring: articleImageQuery,
        response: {200: articleSchema},
      },
    },
    async request =>
      setArticleImage(store, request.params.id, await receivePicture(request), request.query),
  );

  api.get(
    '/articles/:id/image',
    {config: {access: 'anyone'}, schema: {summary: "A published article's image", ...onePicture}},
    async (request, reply) => {
      const viewer = await viewerOf(store, request);
      const {article, jpeg: image} = await readArticleImage(store, viewer, request.params.id);
      // An address that names the image's key can never show another image.
      if (article.published && request.url.endsWith(`?v=${article.imageKey}`)) {
        reply.header('cache-control', 'public, max-age=2592000, immutable');
      }
      return sendFile(reply, jpeg, image);
    },
  );
}
