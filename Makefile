.DEFAULT_GOAL := help
.DELETE_ON_ERROR:
.NOTPARALLEL:
.PHONY: help start phone build test test-lint test-server test-app test-browser test-install bench tools voices

export EXPO_NO_TELEMETRY := 1

PACKAGES := node_modules/.package-lock.json
SERVER := dist/cli.js
WEB := dist/web/sw.js

# Folders count too, so that deleting a file causes a build.
sources = $(shell find $(1) \( -name node_modules -o -name '.*' -o -name test -o -name ios -o -name android \) -prune -o -print)

help:
	@awk -F ':.*## ' '/^[a-z-]+:.*## / { printf "make %-13s %s\n", $$1, $$2 }' Makefile

start: build ## Install, build and serve the backend and the web app
	node $(SERVER) serve

phone: $(SERVER) ## Serve the app to a phone on the local network
	bash scripts/phone.sh

build: $(SERVER) $(WEB) ## Build the server and the web app into dist/

test: test-lint test-server test-app test-browser ## Install what the tests need, and run the next four

test-lint: $(PACKAGES) ## Check the code's style, its types and the seed files
	npx eslint .
	npx tsc
	npx tsc -p mobile
	npm run -s seeds

test-server: tools voices ## Test the backend and the shared rules
	npx vitest run

test-app: $(PACKAGES) ## Test the app for iOS and Android, and check their bundles and permissions
	cd mobile && npx jest
	npx tsx scripts/check-native.ts

test-browser: tools voices build ## Test the web app in Chromium against the real backend
	npx playwright test

test-install: $(PACKAGES) ## Pack the server, install it elsewhere and run it
	npm run test:install

bench: tools voices ## Measure the server, narration and generation
	npx tsx bench/server/index.ts
	npx tsx bench/narration/index.ts
	npx tsx bench/generation/index.ts

tools:
	@bash scripts/install-test-tools.sh

voices: $(SERVER)
	node $(SERVER) voices

$(PACKAGES): package-lock.json $(wildcard mobile/patches/*)
	npm ci --include=dev --no-audit --no-fund
	@touch $@

$(SERVER): $(PACKAGES) package.json scripts/build-server.ts $(call sources,server/src contract/src)
	npm run -s build:server
	@touch $@

$(WEB): $(PACKAGES) scripts/build-web.ts $(call sources,mobile/* contract/src)
	npm run -s build:web
