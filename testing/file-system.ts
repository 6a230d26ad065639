type Part = string | { uri: string };

const join = (...parts: Part[]) =>
    parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');

/** A stand-in for the part of expo-file-system that the records use, which refuses what the real one does. */
export function fileSystemOver(files: () => Map<string, string>) {
    const FOLDER = '\0folder';
    const isFolder = (uri: string) => files().get(uri) === FOLDER;
    const inside = (uri: string) => [...files().keys()].filter((path) => path.startsWith(`${uri}/`));
    const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));
    function need(condition: boolean, uri: string) {
        if (!condition) throw new Error(`No such file or folder: ${uri}`);
    }

    class Directory {
        uri: string;
        constructor(...parts: Part[]) {
            this.uri = join(...parts);
        }
        get exists() {
            return isFolder(this.uri);
        }
        create({ intermediates = false } = {}) {
            need(intermediates || isFolder(parentOf(this.uri)), this.uri);
            for (let uri = this.uri; uri.includes('/'); uri = parentOf(uri)) files().set(uri, FOLDER);
        }
        list() {
            need(this.exists, this.uri);
            const children = inside(this.uri).filter((uri) => parentOf(uri) === this.uri);
            return children.map((uri) => ({ name: uri.slice(this.uri.length + 1) }));
        }
        delete() {
            need(this.exists, this.uri);
            for (const uri of [this.uri, ...inside(this.uri)]) files().delete(uri);
        }
    }

    class File {
        uri: string;
        constructor(...parts: Part[]) {
            this.uri = join(...parts);
        }
        get exists() {
            return files().has(this.uri) && !isFolder(this.uri);
        }
        get size() {
            return files().get(this.uri)?.length ?? 0;
        }
        get parentDirectory() {
            return new Directory(parentOf(this.uri));
        }
        async text() {
            need(this.exists, this.uri);
            return files().get(this.uri);
        }
        write(text: string) {
            need(this.parentDirectory.exists, this.uri);
            files().set(this.uri, text);
        }
        delete() {
            need(this.exists, this.uri);
            files().delete(this.uri);
        }
    }

    const info = (uri: string) => ({ exists: files().has(uri), isDirectory: isFolder(uri) });
    return { Directory, File, Paths: { document: { uri: 'documents' }, join, info } };
}
