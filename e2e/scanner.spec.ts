import { writePixCode } from '@ama/contract';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toBuffer } from 'qrcode';
import sharp from 'sharp';
import { expect, test as base } from './fixtures';

const PIX = writePixCode({
  key: 'joao.santos@example.com',
  name: 'Loja',
  city: 'Recife',
  amount: '42.90',
});
const [WIDTH, HEIGHT] = [640, 480];

/** One frame of YUV 4:2:0 video: the picture's brightness, then two planes of no colour. */
async function filmOf(text: string): Promise<Buffer> {
  const frame = sharp(await toBuffer(text, { margin: 12 }))
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .extractChannel(0);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([
    header,
    await frame.raw().toBuffer(),
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
  ]);
}

const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'wallet-camera-'));
      const film = join(folder, 'code.y4m');
      await writeFile(film, await filmOf(PIX));
      const args = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${film}`,
      ];
      await provide({ ...launchOptions, args });
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test.use({ permissions: ['camera'] });

test('the camera scans a Pix code through to its receipt', async ({
  page,
  demoMember,
  product,
}) => {
  const member = await demoMember({ country: 'MX' });
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));

  await page.getByRole('button', { name: 'Scan QR' }).click();
  await expect(member.sheet.getByTestId('card-receives')).toHaveText('R$42.90');
  await member.approve(member.sheet);
  await member.sheet.getByRole('button', { name: 'View the receipt' }).click();
  await expect(page.getByTestId('receipt-rail-ref')).toHaveText(/^E\w{31}$/);

  expect(requests.filter((line) => line === `POST ${product.url}/cards`)).toHaveLength(1);
  expect(requests.filter((line) => / http/.test(line) && !line.includes(product.url))).toEqual([]);
});
