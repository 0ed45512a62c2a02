import path from 'node:path';
import { LANGUAGES, type FollowState, type Language } from '@adey/core';
import { Controller, Get, Header, Param, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Public } from '../../auth/access';
import { EnumField } from '../../common/fields';
import { Refusal } from '../../common/refusal';
import { Settings } from '../../common/settings';
import { renderFollowPage } from './follow-page';
import { getFollowLabels, type FollowLabels } from './follow-texts';
import { FollowService } from './follow.service';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../../assets/follow');
const ASSET_PATHS = new Map([
  ['leaflet.js', require.resolve('leaflet/dist/leaflet.js')],
  ['leaflet.css', require.resolve('leaflet/dist/leaflet.css')],
  [
    'ethiopic.woff2',
    require.resolve('@fontsource/noto-sans-ethiopic/files/noto-sans-ethiopic-ethiopic-700-normal.woff2'),
  ],
  [
    'ethiopic-regular.woff2',
    require.resolve('@fontsource/noto-sans-ethiopic/files/noto-sans-ethiopic-ethiopic-400-normal.woff2'),
  ],
  ['follow.js', path.join(ASSET_DIRECTORY, 'follow.js')],
  ['follow.css', path.join(ASSET_DIRECTORY, 'follow.css')],
]);

class FollowQueryDto {
  @EnumField(LANGUAGES, { optional: true, description: 'Defaults to the language of the sender.' })
  lang?: Language;
}

@Controller()
@Public()
export class FollowController {
  constructor(
    private readonly settings: Settings,
    private readonly follow: FollowService,
  ) {}

  @Get('follow/:token')
  async getPage(
    @Param('token') token: string,
    @Query() { lang }: FollowQueryDto,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    const link = await this.follow.findLinkState(token);
    if (!link) response.status(404);
    return renderFollowPage(
      link?.state ?? null,
      lang ?? link?.ownerLanguage ?? 'am',
      this.settings,
    );
  }

  @Get('follow/:token/state')
  async getState(
    @Param('token') token: string,
    @Query() { lang }: FollowQueryDto,
  ): Promise<FollowState & { labels?: FollowLabels }> {
    const link = await this.follow.findLinkState(token);
    if (!link) throw new Refusal('not_found', 'The share link is unknown, revoked or expired');
    return { ...link.state, labels: lang && getFollowLabels(link.state, lang) };
  }

  @Get('follow-assets/:name')
  @Header('Cache-Control', 'public, max-age=3600')
  sendAsset(@Param('name') name: string, @Res() response: Response): void {
    const assetPath = ASSET_PATHS.get(name);
    if (!assetPath) throw new Refusal('not_found', 'The asset was not found');
    response.sendFile(assetPath, { dotfiles: 'allow' });
  }
}
