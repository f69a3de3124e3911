import { videoRoutes } from '@lcs/contracts/api/videos';
import { links, webPath } from '@lcs/contracts/links';
import { notFound } from '@lcs/contracts/refusal';
import { escape } from 'es-toolkit';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import { publicUrl } from '../../core/media/public';
import { IS_LISTED, type VideoRow } from './reading';

const TEXTS = {
  service: { ar: 'خدمات المواطن', en: 'Libyan Citizen Services' },
  open: { ar: 'افتح في التطبيق', en: 'Open in the app' },
  gone: { ar: 'هذا الفيديو لم يعد متاحًا', en: 'This video is no longer available' },
  others: { ar: 'شاهد فيديوهات أخرى', en: 'Watch other videos' },
};
type Language = 'ar' | 'en';

const STYLE = `body{margin:0;background:#0f172a;color:#f1f5f9;font:16px/1.6 system-ui,sans-serif}
main{box-sizing:border-box;display:flex;flex-direction:column;justify-content:center;gap:12px;max-width:480px;min-height:100dvh;margin:auto;padding:16px}
video{width:100%;max-height:68dvh;border-radius:16px;background:#000}
h1,p{margin:0;overflow-wrap:anywhere}h1{font-size:17px}p{color:#cbd5e1;white-space:pre-line}
a{padding:12px;border-radius:12px;background:#f97316;color:#0f172a;font-weight:700;text-align:center;text-decoration:none}`;

interface Parts {
  title: string;
  /** Open Graph properties, which messaging apps make their preview from. */
  preview?: Record<string, string | number>;
  body: string;
}

function page(language: Language, { title, preview = {}, body }: Parts): string {
  const tags = Object.entries(preview).map(
    ([name, value]) => `<meta property="og:${name}" content="${escape(String(value))}">`,
  );
  return `<!doctype html><html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}"><head>
<meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex"><title>${escape(title)}</title>${tags.join('')}
<style>${STYLE}</style></head><body><main>${body}</main></body></html>`;
}

function gone(language: Language): Parts {
  const title = TEXTS.gone[language];
  return {
    title,
    body: `<h1>${title}</h1><a href="${webPath(links.videos())}">${TEXTS.others[language]}</a>`,
  };
}

/** The smallest size, and nothing of it before a tap: whoever opens a link pays for its bytes. */
function playing(language: Language, origin: string, video: VideoRow, name: string): Parts {
  const {
    id,
    caption,
    mediaId,
    renditions: [smallest],
  } = video;
  if (!smallest) return gone(language);
  const [url, poster] = [publicUrl(mediaId, smallest.name), publicUrl(mediaId, video.poster)];
  const title = caption || name;
  return {
    title,
    preview: {
      type: 'video.other',
      site_name: TEXTS.service[language],
      title,
      description: name,
      image: origin + poster,
      video: origin + url,
      'video:type': 'video/mp4',
      'video:width': smallest.width,
      'video:height': smallest.height,
    },
    body: `<video src="${url}" poster="${poster}" width="${smallest.width}" height="${smallest.height}" preload="none" controls playsinline></video>
<h1 dir="auto">${escape(name)}</h1><p dir="auto">${escape(caption)}</p>
<a href="${webPath(links.video(id))}">${TEXTS.open[language]}</a>`,
  };
}

/** What a shared link opens, for someone who may have no account. */
export function addSharedPage({ http, db }: Context): void {
  http.handle(videoRoutes.shared, async ({ params, request, reply }) => {
    const language = request.headers['accept-language']?.startsWith('en') ? 'en' : 'ar';
    const video = await db
      .selectFrom('videos')
      .selectAll()
      .select(personIn('videos.authorId').as('author'))
      .where('id', '=', params.id)
      .where(IS_LISTED)
      .executeTakeFirst();
    // A program gets the refusal that every route gives, and a browser a page.
    if (!video && !request.headers.accept?.includes('text/html')) throw notFound();
    const origin = `${request.protocol}://${request.host}`;
    return reply
      .code(video ? 200 : 404)
      .type('text/html; charset=utf-8')
      .send(
        page(
          language,
          video ? playing(language, origin, video, video.author.name) : gone(language),
        ),
      );
  });
}
