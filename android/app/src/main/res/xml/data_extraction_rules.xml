<!-- Android 12 and later. Credentials and the push token are outside the included paths. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="." />
        <include domain="file" path="storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="storage" />
    </device-transfer>
</data-extraction-rules>
