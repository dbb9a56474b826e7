<!-- Applies from Android 12. On earlier versions allowBackup="false" disables both transports. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <!-- The session token in this directory is encrypted with a key that cannot be transferred. -->
    <exclude domain="file" path="datastore" />
  </device-transfer>
</data-extraction-rules>
