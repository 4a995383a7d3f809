import { Controller, Get } from '@nestjs/common';
import { AllowPublic } from '#access/access';
import { Config } from '#config/config';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';

/** The files by which each phone learns that this server's links belong to the app. */
@Controller('.well-known')
export class WellKnownController {
  constructor(private readonly config: Config) {}

  @Get('apple-app-site-association')
  @AllowPublic()
  ios(): object {
    const app = this.config.iosApp;
    if (!app?.id) throw new Refusal(notFound);
    const components = [{ '/': '/join/*' }, { '/': '/open/*' }];
    return { applinks: { details: [{ appIDs: [app.id], components }] } };
  }

  @Get('assetlinks.json')
  @AllowPublic()
  android(): object[] {
    const app = this.config.androidApp;
    if (!app?.fingerprints.length) throw new Refusal(notFound);
    const target = {
      namespace: 'android_app',
      package_name: app.packageName,
      sha256_cert_fingerprints: app.fingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
}
