import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, it } from "node:test";

import configPlugins from "expo/config-plugins.js";

import { listMergedPermissions } from "./androidPermissions.mjs";
import { prebuildProject, queryAutolinking } from "./prebuildProject.mjs";

const projectDirectory = mkdtempSync(path.join(tmpdir(), "keeprate-prebuild-"));

before(() => prebuildProject(projectDirectory));
after(() => rmSync(projectDirectory, { recursive: true }));

function readAndroidXml(relativePath) {
  return configPlugins.XML.readXMLAsync({
    path: path.join(projectDirectory, "android/app/src/main", relativePath),
  });
}

async function readApplicationElement() {
  const { manifest } = await readAndroidXml("AndroidManifest.xml");
  return manifest.application[0];
}

function readPlistText(fileName) {
  return readFileSync(path.join(projectDirectory, "ios/Keeprate", fileName), "utf8");
}

describe("Android project", () => {
  it("disables backup", async () => {
    const application = await readApplicationElement();

    assert.equal(application.$["android:allowBackup"], "false");
  });

  it("excludes the database's file domain from device transfer", async () => {
    const application = await readApplicationElement();
    const rules = await readAndroidXml("res/xml/data_extraction_rules.xml");
    const [{ exclude }] = rules["data-extraction-rules"]["device-transfer"];

    assert.equal(application.$["android:dataExtractionRules"], "@xml/data_extraction_rules");
    assert.ok(exclude.some(({ $ }) => $.domain === "file" && $.path === "."));
  });

  it("requests only the permissions in use in a release build", async () => {
    assert.deepEqual(await listMergedPermissions(projectDirectory, "release"), [
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.VIBRATE",
    ]);
  });

  for (const buildType of ["debug", "debugOptimized"]) {
    it(`keeps INTERNET in a ${buildType} build`, async () => {
      const permissions = await listMergedPermissions(projectDirectory, buildType);

      assert.ok(permissions.includes("android.permission.INTERNET"));
    });
  }

  for (const permission of [
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.READ_APP_BADGE",
    "android.permission.WAKE_LOCK",
    "com.google.android.c2dm.permission.RECEIVE",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  ]) {
    it(`removes ${permission}, which a Maven dependency adds`, async () => {
      const { manifest } = await readAndroidXml("AndroidManifest.xml");
      const element = manifest["uses-permission"].find(({ $ }) => $["android:name"] === permission);

      assert.equal(element?.$["tools:node"], "remove");
    });
  }

  it("disables Firebase Messaging auto-init", async () => {
    const application = await readApplicationElement();
    const flag = application["meta-data"].find(
      ({ $ }) => $["android:name"] === "firebase_messaging_auto_init_enabled",
    );

    assert.equal(flag?.$["android:value"], "false");
  });

  it("autolinks the local module", () => {
    const { modules } = queryAutolinking(projectDirectory, "resolve", "android");

    assert.ok(modules.some(({ packageName }) => packageName === "app-switcher-protection"));
  });
});

describe("iOS project", () => {
  it("has no entitlement", () => {
    assert.doesNotMatch(readPlistText("Keeprate.entitlements"), /<key>/);
  });

  it("declares no tracking", () => {
    assert.match(readPlistText("PrivacyInfo.xcprivacy"), /NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  it("declares no collected data", () => {
    assert.match(
      readPlistText("PrivacyInfo.xcprivacy"),
      /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });

  it("has a usage description for Face ID only", () => {
    assert.deepEqual(readPlistText("Info.plist").match(/NS\w+UsageDescription/g), [
      "NSFaceIDUsageDescription",
    ]);
  });

  it("sets the app's own Face ID text", () => {
    assert.match(
      readPlistText("Info.plist"),
      /NSFaceIDUsageDescription<\/key>\s*<string>Keeprate uses Face ID/,
    );
  });

  it("autolinks the local modules", () => {
    const { modules } = queryAutolinking(projectDirectory, "resolve", "apple");
    const podNames = modules.flatMap(({ pods }) => pods.map(({ podName }) => podName));

    assert.deepEqual(podNames.filter((podName) => podName.startsWith("Keeprate")).sort(), [
      "KeeprateAppSwitcherProtection",
      "KeeprateBackupExclusion",
      "KeeprateStoreKit",
    ]);
  });
});
